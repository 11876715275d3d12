export async function fetchOutOfOffice(client) {
  const {data} = await client.get('/out-of-office');
  return data;
}

export async function saveOutOfOffice(client, period) {
  await client.put('/out-of-office', period);
}

export async function deleteOutOfOffice(client) {
  await client.delete('/out-of-office');
}
