import { importFile } from '../../support/imports';

export default {
  admin: {
    'GET /imports': {},
    'GET /imports/{id}': {},
    'POST /imports/customers': {},
    'POST /imports/schedules': {},
    'POST /imports/invoices': {},
    'POST /imports/{id}/undo': {},
  },
};

export const addRecords = ({ owner }) => importFile(owner, 'customers', 'Name\nHIDDEN too');
