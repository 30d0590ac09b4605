import { ApiKeyFormScreen } from '../../screens/ApiKeyForm/ApiKeyFormScreen';
import { AuditLogScreen } from '../../screens/AuditLog/AuditLogScreen';
import { HealthCertificateFormScreen } from '../../screens/HealthCertificateForm/HealthCertificateFormScreen';
import { IntegrationsScreen } from '../../screens/Integrations/IntegrationsScreen';
import { PeopleScreen } from '../../screens/People/PeopleScreen';
import { PersonScreen } from '../../screens/Person/PersonScreen';
import { PersonFormScreen } from '../../screens/PersonForm/PersonFormScreen';
import { ProfileFormScreen } from '../../screens/ProfileForm/ProfileFormScreen';
import { ProfilesScreen } from '../../screens/Profiles/ProfilesScreen';
import { QualificationTypeFormScreen } from '../../screens/QualificationTypeForm/QualificationTypeFormScreen';
import { QualificationTypesScreen } from '../../screens/QualificationTypes/QualificationTypesScreen';
import { TrainingFormScreen } from '../../screens/TrainingForm/TrainingFormScreen';
import type { Profile, QualificationType, User } from '../../services/api';
import { AppStack } from '../stacks';

/** A form receives the record that supplies its initial values, because no slice holds these records. */
export type AdministrationRouteParams = {
  People: undefined;
  Person: { userId: string };
  PersonForm: { user: User } | undefined;
  /** `qualificationTypeId` preselects the type, for a renewal. */
  TrainingForm: { user: User; qualificationTypeId?: string };
  HealthCertificateForm: { user: User };
  QualificationTypes: undefined;
  QualificationTypeForm: { qualificationType: QualificationType } | undefined;
  Profiles: undefined;
  ProfileForm: { profile: Profile } | undefined;
  Integrations: undefined;
  ApiKeyForm: undefined;
  AuditLog: undefined;
};

export const administrationRoutes = (
  <AppStack.Group>
    <AppStack.Screen name="People" component={PeopleScreen} />
    <AppStack.Screen name="Person" component={PersonScreen} />
    <AppStack.Screen name="PersonForm" component={PersonFormScreen} />
    <AppStack.Screen name="TrainingForm" component={TrainingFormScreen} />
    <AppStack.Screen
      name="HealthCertificateForm"
      component={HealthCertificateFormScreen}
    />
    <AppStack.Screen
      name="QualificationTypes"
      component={QualificationTypesScreen}
    />
    <AppStack.Screen
      name="QualificationTypeForm"
      component={QualificationTypeFormScreen}
    />
    <AppStack.Screen name="Profiles" component={ProfilesScreen} />
    <AppStack.Screen name="ProfileForm" component={ProfileFormScreen} />
    <AppStack.Screen name="Integrations" component={IntegrationsScreen} />
    <AppStack.Screen name="ApiKeyForm" component={ApiKeyFormScreen} />
    <AppStack.Screen name="AuditLog" component={AuditLogScreen} />
  </AppStack.Group>
);
