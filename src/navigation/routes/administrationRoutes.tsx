export type AdministrationRouteParams = {
  People: undefined;
  Person: { userId: string };
  PersonForm: { userId?: string } | undefined;
  /** `qualificationTypeId` preselects the type, for a renewal. */
  TrainingForm: { userId: string; qualificationTypeId?: string };
  HealthCertificateForm: { userId: string };
  QualificationTypes: undefined;
  QualificationTypeForm: { qualificationTypeId?: string } | undefined;
  Profiles: undefined;
  ProfileForm: { profileId?: string } | undefined;
  Integrations: undefined;
  ApiKeyForm: undefined;
  AuditLog: undefined;
  Account: undefined;
  ChangePassword: undefined;
};
