import {KIBIBYTE} from '@firmpost/common/units';

export function registerActions(app) {
  app.get('/api/memory', () => ({
    peakBytes: process.resourceUsage().maxRSS * KIBIBYTE,
  }));
}
