import {
  api,
  useCreateUserMutation,
  useUpdateUserMutation,
  type User,
  type UserUpdate,
} from '../../services/api';

/** Returns a function that updates the user of `userId`, or invites a new one. */
export function useSavePerson(
  userId?: string,
): (values: Omit<UserUpdate, 'active'>) => Promise<User> {
  const [createUser] = useCreateUserMutation();
  const [updateUser] = useUpdateUserMutation();
  const [fetchUser] = api.endpoints.getUser.useLazyQuery();

  return async function savePerson(values) {
    if (!userId) {
      return createUser({ userInput: values }).unwrap();
    }
    // A stale `active` would enable an account that was disabled while the form was open.
    const { user } = await fetchUser({ id: userId }).unwrap();
    return updateUser({
      id: userId,
      userUpdate: { ...values, active: user.active },
    }).unwrap();
  };
}
