export default {
  team: {
    'GET /time-entries': {},
    'POST /time-entries/clock-in': { at: 'never' },
    'GET,POST /time-claims': {},
  },
  own: {
    'GET /time-entries/{id}': {},
    'POST /time-entries/{id}/clock-out': {},
    'GET /time-claims/{id}': {},
  },
  admin: {
    'POST /time-entries': {},
    'PATCH,DELETE /time-entries/{id}': { editReason: 'Because' },
    'POST /time-entries/{id}/clear-flag': { flag: 'long' },
    'POST /time-claims/{id}/approve': {},
    'POST /time-claims/{id}/decline': {},
    'GET /timesheets': {},
    'GET /timesheets.csv': {},
  },
};
