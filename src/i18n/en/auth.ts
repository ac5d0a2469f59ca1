export const auth = {
  tagline: 'A members’ club\nfor women.',
  email: 'Email',
  password: 'Password',
  signIn: 'Sign in',
  refusals: {
    wrong_credentials: 'That email and password don’t match.',
    recent_sign_in_required: 'Confirm it’s you to continue.',
  },
};
