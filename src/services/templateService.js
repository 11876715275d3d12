export async function fetchTemplates(client) {
  const {data} = await client.get('/templates');
  return data.items;
}

/** Creates the template, or replaces it when it has an `id`. */
export async function saveTemplate(client, {id, ...fields}) {
  const {data} = await (id
    ? client.put(`/templates/${id}`, fields)
    : client.post('/templates', fields));
  return data;
}

export async function deleteTemplate(client, templateId) {
  await client.delete(`/templates/${templateId}`);
}
