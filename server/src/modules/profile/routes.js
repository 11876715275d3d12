import {getProfile} from './getProfile.js';

export function registerRoutes(app, context) {
  app.get('/me', request => getProfile(context, request.caller));
}
