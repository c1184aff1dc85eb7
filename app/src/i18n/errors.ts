export const errorText = {
  unreachable: 'The server cannot be reached. Check your connection and try again.',
  tooMany: 'Too many tries for now. Wait a minute and try again.',
  serverTrouble: 'The server has a problem at the moment. Try again shortly.',
  signedOut: 'You are signed out. Sign in to carry on.',
  storageFull: 'This device is out of storage space. Free some and try again.',
  unknown: 'Something went wrong. Try again.',
};
