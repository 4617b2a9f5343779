import { useTranslation } from 'react-i18next';
import { getNameSuffix } from '../../../core/models/name';
import type { Role } from '../../../core/models/role';
import { useAppServices } from '../../contexts';

/** The returned function stores the role with its translated default name, and returns false when the write fails. */
export function useSaveRole(): (role: Role) => boolean {
  const { t } = useTranslation();
  const { profile } = useAppServices();
  return (role) =>
    profile.setRole(role, t(`setup.defaultName.${role}`, { suffix: getNameSuffix(profile.state.deviceId) }));
}
