export default {
  team: { 'POST /media': {} },
  own: { 'GET /media/{key}': {} },
};
