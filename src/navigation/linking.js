/** The links in sign-in and password reset mail. Both carry `email` and `code` as query parameters. */
export const linking = {
  prefixes: ['firmpost://'],
  filter: url => /[?&]email=[^&]/.test(url),
  config: {
    initialRouteName: 'Welcome',
    screens: {SignInCode: 'sign-in', ResetPassword: 'reset-password'},
  },
};
