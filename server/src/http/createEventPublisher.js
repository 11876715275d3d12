const EVENT_BATCH_NAME = 'roomEvents';

/**
 * Returns `publishEvent({roomName, eventName, payload})`, which emits to that room on every process. The
 * events of one commit share a NOTIFY, where `socketServer.to().emit()` would send one for each.
 */
export function createEventPublisher(socketServer) {
  const pendingEvents = [];

  function emitLocally(events) {
    for (const {roomName, eventName, payload} of events) {
      socketServer.local.to(roomName).emit(eventName, payload);
    }
  }

  function flushEvents() {
    const events = pendingEvents.splice(0);
    emitLocally(events);
    socketServer.serverSideEmit(EVENT_BATCH_NAME, events);
  }

  socketServer.on(EVENT_BATCH_NAME, emitLocally);
  return function publishEvent(event) {
    if (pendingEvents.length === 0) {
      queueMicrotask(flushEvents);
    }
    pendingEvents.push(event);
  };
}
