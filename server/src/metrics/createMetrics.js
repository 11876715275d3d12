import {sql} from 'kysely';
import {Counter, Gauge, Histogram, Registry} from 'prom-client';

const IS_DUE = sql`run_at <= now() and locked_at is null and attempts < max_attempts`;

const QUEUE_GAUGES = [
  {
    name: 'firmpost_queue_depth',
    help: 'Jobs that are due and not running.',
    value: sql`count(*) filter (where ${IS_DUE})`,
  },
  {
    name: 'firmpost_queue_age_seconds',
    help: 'How long the oldest due job has waited.',
    value: sql`extract(epoch from now() - min(run_at) filter (where ${IS_DUE}))`,
  },
  {
    name: 'firmpost_queue_exhausted_jobs',
    help: 'Jobs that failed their last attempt.',
    value: sql`count(*) filter (where attempts >= max_attempts and locked_at is null)`,
  },
];

function createQueueGauge(db, registers, {name, help, value}) {
  return new Gauge({
    name,
    help,
    registers,
    async collect() {
      const {rows} =
        await sql`select ${value} as value from graphile_worker.jobs`.execute(
          db,
        );
      this.set(Number(rows[0].value));
    },
  });
}

/** The counters are this process's own. The queue gauges read the database, so every process agrees on them. */
export function createMetrics(db) {
  const registry = new Registry();
  const registers = [registry];
  QUEUE_GAUGES.forEach(gauge => createQueueGauge(db, registers, gauge));

  return {
    registry,
    httpRequests: new Histogram({
      name: 'firmpost_http_request_seconds',
      help: 'HTTP response time.',
      labelNames: ['method', 'route', 'status'],
      registers,
    }),
    inboundMessages: new Histogram({
      name: 'firmpost_inbound_message_seconds',
      help: 'Time from SMTP DATA to its reply.',
      labelNames: ['code'],
      registers,
    }),
    outboundRecipients: new Counter({
      name: 'firmpost_outbound_recipients_total',
      help: 'Relay results: accepted, delayed or failed.',
      labelNames: ['status'],
      registers,
    }),
    failedJobs: new Counter({
      name: 'firmpost_job_failures_total',
      help: 'Job attempts that threw.',
      labelNames: ['task'],
      registers,
    }),
  };
}
