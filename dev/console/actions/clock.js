import {number} from 'yup';

const durationField = number().label('durationMs').required().min(0);

export function registerActions(app, {context, advanceClock}) {
  const getClock = () => ({now: context.clock.getCurrentTime()});

  app.get('/api/clock', getClock);

  app.post('/api/clock/advance', async request => {
    await advanceClock(durationField.validateSync(request.body?.durationMs));
    return getClock();
  });
}
