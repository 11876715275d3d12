export async function fetchContactActivity(client, address) {
  const {data} = await client.get('/contacts/activity', {params: {address}});
  return data;
}
