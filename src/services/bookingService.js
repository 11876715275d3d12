export async function fetchBookingPage(client, timeZone) {
  const {data} = await client.get('/booking-page', {params: {timeZone}});
  return data;
}

export async function saveBookingPage(client, settings) {
  const {data} = await client.put('/booking-page', settings);
  return data;
}

export async function fetchFreeSlots(client) {
  const {data} = await client.get('/booking-page/slots');
  return data.items;
}

export async function fetchBookings(client, threadId) {
  const {data} = await client.get('/bookings', {params: {threadId}});
  return data.items;
}

export async function fetchTimeZones(client) {
  const {data} = await client.get('/time-zones');
  return data.items;
}
