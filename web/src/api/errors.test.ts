import { expect, it, vi } from 'vitest';

import { ApiError, getErrorMessage, getErrorMessageWithField, showFormError } from './errors';

const invalidId = new ApiError(422, { field: 'customerId', message: 'customerId: Not valid' });

it('shows a field error beside its field', () => {
  const form = { getValues: () => ({ customerId: '' }), setFieldError: vi.fn() };

  showFormError(form, invalidId);

  expect(form.setFieldError).toHaveBeenCalledWith('customerId', 'Not valid');
});

it("names the field in the user's words elsewhere", () => {
  expect(getErrorMessageWithField(invalidId)).toBe('Customer: Not valid');
});

it.each([new TypeError('Failed to fetch'), new ApiError(502, {})])(
  'reports an unreachable server for %s',
  (error) => expect(getErrorMessage(error)).toBe("Can't reach server, try again"),
);
