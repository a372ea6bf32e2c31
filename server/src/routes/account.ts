import {
  accountChangesSchema,
  accountSchema,
  submitPurchaseSchema,
} from '@foldline/contract';
import {
  deleteAccount,
  editAccount,
  getAccount,
} from '../services/accounts/accounts';
import { submitPurchase } from '../services/accounts/purchases';
import { defineRoute } from './defineRoute';

export const accountRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    summary: "Get the account, its plan and this month's scan count",
    response: accountSchema,
    handle: ({ caller, now }) => getAccount(caller.id, now),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    summary: "Set the owner's name and address for the insurance report",
    body: accountChangesSchema,
    response: accountSchema,
    handle: ({ caller, body, now }) => editAccount(caller, body, now),
  }),
  defineRoute({
    method: 'post',
    path: '/entitlement',
    summary: "Verify a store's proof of purchase",
    body: submitPurchaseSchema,
    response: accountSchema,
    errors: ['purchase_refused', 'purchase_in_use', 'unavailable'],
    handle: ({ context, caller, body }) =>
      submitPurchase(context, caller, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/account',
    summary: 'Delete the account with all its records and images',
    handle: ({ context, caller }) => deleteAccount(context, caller),
  }),
];
