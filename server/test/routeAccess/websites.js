export const routes = {
  'GET /website': {isAdminOnly: true},
  'PUT /website': {isAdminOnly: true},
  'POST /website/publish': {isAdminOnly: true},
  'POST /website/unpublish': {isAdminOnly: true},
  'POST /website/logo': {isAdminOnly: true},
};
