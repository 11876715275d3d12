/** A Tuesday morning, far from midnight, a month's end and a DST change, in a zone that is not UTC. */
const TEST_START_TIME = '2026-06-09T09:00:00+02:00';
const TEST_TIME_ZONE = 'Europe/Berlin';

module.exports = {TEST_START_TIME, TEST_TIME_ZONE};
