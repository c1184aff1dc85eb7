import { signedIn, testAccess } from '../../testing/access';

testAccess('assistant', {
  'POST /assistant/match': {
    expect: signedIn(200),
    arrange: async owner => {
      const secret = 'cramps since the quince harvest';
      await owner.post('/assistant/match', { input: secret });
      return { secret, body: { input: 'cramps' } };
    },
  },
});
