export function registerActions(app, {context, sink}) {
  app.post('/api/relay/reject', request => {
    sink.rejectAddress(request.body.address, request.body.responseCode);
    return {};
  });

  app.post('/api/relay/accept', request => {
    sink.acceptAddress(request.body.address);
    return {};
  });

  for (const [name, scanner] of Object.entries({
    spam: context.spamScanner,
    virus: context.virusScanner,
  })) {
    app.post(`/api/scanners/${name}`, request => {
      scanner.setAvailable(request.body.isAvailable);
      return {};
    });
  }
}
