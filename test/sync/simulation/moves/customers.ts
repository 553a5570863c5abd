import { randomUUID as newId } from 'node:crypto';

export function moves({ dice: { pick }, word, edit, any, idOf }) {
  return {
    createCustomer: [4, () => ({ id: newId(), name: word('Customer'), address: word('Street') })],
    updateCustomer: [8, () => edit(any('customers'), { [pick(['name', 'address', 'notes'])]: word('Edit') })],
    deleteCustomer: [1, () => idOf('customers')],
  };
}
