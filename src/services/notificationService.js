export async function fetchNotifications(client, kind, cursor) {
  const {data} = await client.get('/notifications', {params: {kind, cursor}});
  return data;
}

export async function fetchUnreadCount(client) {
  const {data} = await client.get('/notifications/unread-count');
  return data.count;
}

export async function markNotificationOpened(client, notificationId) {
  await client.post(`/notifications/${notificationId}/open`);
}

export async function markAllNotificationsRead(client) {
  await client.post('/notifications/read-all');
}

export async function updateFollowUp(client, {id, ...changes}) {
  const {data} = await client.patch(`/follow-ups/${id}`, changes);
  return data;
}
