/** Has a browser ask before the page closes, until released. A phone app is given no such say. */
export function holdPageOpen(): () => void {
  return () => {};
}
