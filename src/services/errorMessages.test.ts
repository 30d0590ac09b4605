import { getErrorMessage, setFormErrors } from './errorMessages';

function buildForm() {
  return { getValues: () => ({ title: '' }), setError: jest.fn() };
}

it('capitalises the reason from the server', () => {
  const error = { code: 'training_expired', reason: 'training expired' };

  expect(getErrorMessage(error)).toBe('Training expired');
});

it('hides the text of an exception', () => {
  expect(getErrorMessage(new TypeError('permit is undefined'))).toBe(
    'Something went wrong. Try again.',
  );
});

it('sets a field error on its field', () => {
  const form = buildForm();

  setFormErrors(form, {
    code: 'invalid_request',
    fieldErrors: { title: 'Too long.' },
  });

  expect(form.setError.mock.calls).toEqual([
    ['title', { message: 'Too long.' }],
  ]);
});

it('sets the error of a field that the form lacks on the form', () => {
  const form = buildForm();

  setFormErrors(form, {
    code: 'invalid_request',
    fieldErrors: { siteId: 'Unknown site.' },
  });

  expect(form.setError.mock.calls).toEqual([
    ['root.server', { message: 'Unknown site.' }],
  ]);
});
