import { useUpdateUserMutation, type User } from '../../services/api';

/** Returns a function that enables or disables the account. */
export function useAccountActivation({
  id,
  name,
  email,
  phone,
  profileId,
}: User): (active: boolean) => Promise<{ error?: unknown }> {
  const [updateUser] = useUpdateUserMutation();
  return active =>
    updateUser({ id, userUpdate: { name, email, phone, profileId, active } });
}
