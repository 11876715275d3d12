import {date, number} from 'yup';

const durationField = number().label('durationMs').required().min(0);
const timeField = date().label('now').required();

export function registerActions(app, {context, advanceClock}) {
  const getClock = () => ({now: context.clock.getCurrentTime()});

  app.get('/api/clock', getClock);

  app.post('/api/clock/set', request => {
    context.clock.setCurrentTime(timeField.validateSync(request.body?.now));
    return getClock();
  });

  app.post('/api/clock/advance', async request => {
    await advanceClock(durationField.validateSync(request.body?.durationMs));
    return getClock();
  });
}
