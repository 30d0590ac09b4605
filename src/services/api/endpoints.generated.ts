import { baseApi as api } from './baseApi';
export const addTagTypes = [
  'Health',
  'Session',
  'Password',
  'User',
  'Notice',
  'ApiKey',
  'Audit',
  'Catalogue',
  'Tree',
  'TreeValidation',
  'Permit',
  'Media',
  'Sync',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ['Health'],
      }),
      getSpecification: build.query<
        GetSpecificationApiResponse,
        GetSpecificationApiArg
      >({
        query: () => ({ url: `/openapi.yaml` }),
        providesTags: ['Health'],
      }),
      createSession: build.mutation<
        CreateSessionApiResponse,
        CreateSessionApiArg
      >({
        query: queryArg => ({
          url: `/auth/login`,
          method: 'POST',
          body: queryArg.credentials,
        }),
        invalidatesTags: ['Session'],
      }),
      refreshSession: build.mutation<
        RefreshSessionApiResponse,
        RefreshSessionApiArg
      >({
        query: queryArg => ({
          url: `/auth/refresh`,
          method: 'POST',
          body: queryArg.refreshTokenInput,
        }),
        invalidatesTags: ['Session'],
      }),
      deleteSession: build.mutation<
        DeleteSessionApiResponse,
        DeleteSessionApiArg
      >({
        query: queryArg => ({
          url: `/auth/logout`,
          method: 'POST',
          body: queryArg.refreshTokenInput,
        }),
        invalidatesTags: ['Session'],
      }),
      requestAccessCode: build.mutation<
        RequestAccessCodeApiResponse,
        RequestAccessCodeApiArg
      >({
        query: queryArg => ({
          url: `/auth/forgot-password`,
          method: 'POST',
          body: queryArg.accessCodeRequest,
        }),
        invalidatesTags: ['Password'],
      }),
      setPassword: build.mutation<SetPasswordApiResponse, SetPasswordApiArg>({
        query: queryArg => ({
          url: `/auth/set-password`,
          method: 'POST',
          body: queryArg.passwordReset,
        }),
        invalidatesTags: ['Password'],
      }),
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: () => ({ url: `/account` }),
        providesTags: ['User'],
      }),
      updateAccount: build.mutation<
        UpdateAccountApiResponse,
        UpdateAccountApiArg
      >({
        query: queryArg => ({
          url: `/account`,
          method: 'PUT',
          body: queryArg.contactInput,
        }),
        invalidatesTags: ['User'],
      }),
      changePassword: build.mutation<
        ChangePasswordApiResponse,
        ChangePasswordApiArg
      >({
        query: queryArg => ({
          url: `/account/password`,
          method: 'POST',
          body: queryArg.passwordChange,
        }),
        invalidatesTags: ['Password'],
      }),
      getAccountDetail: build.query<
        GetAccountDetailApiResponse,
        GetAccountDetailApiArg
      >({
        query: () => ({ url: `/account/detail` }),
        providesTags: ['User'],
      }),
      acknowledgeNotice: build.mutation<
        AcknowledgeNoticeApiResponse,
        AcknowledgeNoticeApiArg
      >({
        query: queryArg => ({
          url: `/notices/${queryArg.id}/acknowledge`,
          method: 'POST',
        }),
        invalidatesTags: ['Notice'],
      }),
      listProfiles: build.query<ListProfilesApiResponse, ListProfilesApiArg>({
        query: () => ({ url: `/profiles` }),
        providesTags: ['User'],
      }),
      createProfile: build.mutation<
        CreateProfileApiResponse,
        CreateProfileApiArg
      >({
        query: queryArg => ({
          url: `/profiles`,
          method: 'POST',
          body: queryArg.profileInput,
        }),
        invalidatesTags: ['User'],
      }),
      updateProfile: build.mutation<
        UpdateProfileApiResponse,
        UpdateProfileApiArg
      >({
        query: queryArg => ({
          url: `/profiles/${queryArg.id}`,
          method: 'PUT',
          body: queryArg.profileInput,
        }),
        invalidatesTags: ['User'],
      }),
      deleteProfile: build.mutation<
        DeleteProfileApiResponse,
        DeleteProfileApiArg
      >({
        query: queryArg => ({
          url: `/profiles/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['User'],
      }),
      listUsers: build.query<ListUsersApiResponse, ListUsersApiArg>({
        query: queryArg => ({
          url: `/users`,
          params: {
            search: queryArg.search,
            filter: queryArg.filter,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['User'],
      }),
      createUser: build.mutation<CreateUserApiResponse, CreateUserApiArg>({
        query: queryArg => ({
          url: `/users`,
          method: 'POST',
          body: queryArg.userInput,
        }),
        invalidatesTags: ['User'],
      }),
      getUser: build.query<GetUserApiResponse, GetUserApiArg>({
        query: queryArg => ({ url: `/users/${queryArg.id}` }),
        providesTags: ['User'],
      }),
      updateUser: build.mutation<UpdateUserApiResponse, UpdateUserApiArg>({
        query: queryArg => ({
          url: `/users/${queryArg.id}`,
          method: 'PUT',
          body: queryArg.userUpdate,
        }),
        invalidatesTags: ['User'],
      }),
      createAccessCode: build.mutation<
        CreateAccessCodeApiResponse,
        CreateAccessCodeApiArg
      >({
        query: queryArg => ({
          url: `/users/${queryArg.id}/access-code`,
          method: 'POST',
        }),
        invalidatesTags: ['Password'],
      }),
      sendAccessCode: build.mutation<
        SendAccessCodeApiResponse,
        SendAccessCodeApiArg
      >({
        query: queryArg => ({
          url: `/users/${queryArg.id}/access-code/mail`,
          method: 'POST',
        }),
        invalidatesTags: ['Password'],
      }),
      createTraining: build.mutation<
        CreateTrainingApiResponse,
        CreateTrainingApiArg
      >({
        query: queryArg => ({
          url: `/users/${queryArg.id}/trainings`,
          method: 'POST',
          body: queryArg.trainingInput,
        }),
        invalidatesTags: ['User'],
      }),
      deleteTraining: build.mutation<
        DeleteTrainingApiResponse,
        DeleteTrainingApiArg
      >({
        query: queryArg => ({
          url: `/trainings/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['User'],
      }),
      createHealthCertificate: build.mutation<
        CreateHealthCertificateApiResponse,
        CreateHealthCertificateApiArg
      >({
        query: queryArg => ({
          url: `/users/${queryArg.id}/health-certificates`,
          method: 'POST',
          body: queryArg.healthCertificateInput,
        }),
        invalidatesTags: ['User'],
      }),
      deleteHealthCertificate: build.mutation<
        DeleteHealthCertificateApiResponse,
        DeleteHealthCertificateApiArg
      >({
        query: queryArg => ({
          url: `/health-certificates/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['User'],
      }),
      listQualificationTypes: build.query<
        ListQualificationTypesApiResponse,
        ListQualificationTypesApiArg
      >({
        query: () => ({ url: `/qualification-types` }),
        providesTags: ['User'],
      }),
      createQualificationType: build.mutation<
        CreateQualificationTypeApiResponse,
        CreateQualificationTypeApiArg
      >({
        query: queryArg => ({
          url: `/qualification-types`,
          method: 'POST',
          body: queryArg.qualificationTypeInput,
        }),
        invalidatesTags: ['User'],
      }),
      updateQualificationType: build.mutation<
        UpdateQualificationTypeApiResponse,
        UpdateQualificationTypeApiArg
      >({
        query: queryArg => ({
          url: `/qualification-types/${queryArg.id}`,
          method: 'PUT',
          body: queryArg.qualificationTypeInput,
        }),
        invalidatesTags: ['User'],
      }),
      deleteQualificationType: build.mutation<
        DeleteQualificationTypeApiResponse,
        DeleteQualificationTypeApiArg
      >({
        query: queryArg => ({
          url: `/qualification-types/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['User'],
      }),
      listEligibility: build.query<
        ListEligibilityApiResponse,
        ListEligibilityApiArg
      >({
        query: queryArg => ({
          url: `/eligibility`,
          params: {
            siteId: queryArg.siteId,
          },
        }),
        providesTags: ['User'],
      }),
      listApiKeys: build.query<ListApiKeysApiResponse, ListApiKeysApiArg>({
        query: () => ({ url: `/api-keys` }),
        providesTags: ['ApiKey'],
      }),
      createApiKey: build.mutation<CreateApiKeyApiResponse, CreateApiKeyApiArg>(
        {
          query: queryArg => ({
            url: `/api-keys`,
            method: 'POST',
            body: queryArg.apiKeyInput,
          }),
          invalidatesTags: ['ApiKey'],
        },
      ),
      revokeApiKey: build.mutation<RevokeApiKeyApiResponse, RevokeApiKeyApiArg>(
        {
          query: queryArg => ({
            url: `/api-keys/${queryArg.id}/revoke`,
            method: 'POST',
          }),
          invalidatesTags: ['ApiKey'],
        },
      ),
      listAuditEntries: build.query<
        ListAuditEntriesApiResponse,
        ListAuditEntriesApiArg
      >({
        query: queryArg => ({
          url: `/audit-log`,
          params: {
            search: queryArg.search,
            entityTypes: queryArg.entityTypes,
            entityId: queryArg.entityId,
            userId: queryArg.userId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Audit'],
      }),
      listLocations: build.query<ListLocationsApiResponse, ListLocationsApiArg>(
        {
          query: () => ({ url: `/locations` }),
          providesTags: ['Catalogue'],
        },
      ),
      createLocation: build.mutation<
        CreateLocationApiResponse,
        CreateLocationApiArg
      >({
        query: queryArg => ({
          url: `/locations`,
          method: 'POST',
          body: queryArg.locationInput,
        }),
        invalidatesTags: ['Catalogue'],
      }),
      updateLocation: build.mutation<
        UpdateLocationApiResponse,
        UpdateLocationApiArg
      >({
        query: queryArg => ({
          url: `/locations/${queryArg.id}`,
          method: 'PUT',
          body: queryArg.locationUpdate,
        }),
        invalidatesTags: ['Catalogue'],
      }),
      deleteLocation: build.mutation<
        DeleteLocationApiResponse,
        DeleteLocationApiArg
      >({
        query: queryArg => ({
          url: `/locations/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Catalogue'],
      }),
      createFloorPlan: build.mutation<
        CreateFloorPlanApiResponse,
        CreateFloorPlanApiArg
      >({
        query: queryArg => ({
          url: `/floor-plans`,
          method: 'POST',
          body: queryArg.floorPlanInput,
        }),
        invalidatesTags: ['Catalogue'],
      }),
      updateFloorPlan: build.mutation<
        UpdateFloorPlanApiResponse,
        UpdateFloorPlanApiArg
      >({
        query: queryArg => ({
          url: `/floor-plans/${queryArg.id}`,
          method: 'PUT',
          body: queryArg.floorPlanUpdate,
        }),
        invalidatesTags: ['Catalogue'],
      }),
      deleteFloorPlan: build.mutation<
        DeleteFloorPlanApiResponse,
        DeleteFloorPlanApiArg
      >({
        query: queryArg => ({
          url: `/floor-plans/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Catalogue'],
      }),
      confirmFloorPlanReview: build.mutation<
        ConfirmFloorPlanReviewApiResponse,
        ConfirmFloorPlanReviewApiArg
      >({
        query: queryArg => ({
          url: `/floor-plans/${queryArg.id}/confirm-review`,
          method: 'POST',
          body: queryArg.versioned,
        }),
        invalidatesTags: ['Catalogue'],
      }),
      listEquipment: build.query<ListEquipmentApiResponse, ListEquipmentApiArg>(
        {
          query: queryArg => ({
            url: `/equipment`,
            params: {
              search: queryArg.search,
              locationId: queryArg.locationId,
              cursor: queryArg.cursor,
              limit: queryArg.limit,
            },
          }),
          providesTags: ['Catalogue'],
        },
      ),
      createEquipment: build.mutation<
        CreateEquipmentApiResponse,
        CreateEquipmentApiArg
      >({
        query: queryArg => ({
          url: `/equipment`,
          method: 'POST',
          body: queryArg.equipmentInput,
        }),
        invalidatesTags: ['Catalogue'],
      }),
      getEquipment: build.query<GetEquipmentApiResponse, GetEquipmentApiArg>({
        query: queryArg => ({ url: `/equipment/${queryArg.id}` }),
        providesTags: ['Catalogue'],
      }),
      updateEquipment: build.mutation<
        UpdateEquipmentApiResponse,
        UpdateEquipmentApiArg
      >({
        query: queryArg => ({
          url: `/equipment/${queryArg.id}`,
          method: 'PUT',
          body: queryArg.equipmentUpdate,
        }),
        invalidatesTags: ['Catalogue'],
      }),
      deleteEquipment: build.mutation<
        DeleteEquipmentApiResponse,
        DeleteEquipmentApiArg
      >({
        query: queryArg => ({
          url: `/equipment/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Catalogue'],
      }),
      listEquipmentPoints: build.query<
        ListEquipmentPointsApiResponse,
        ListEquipmentPointsApiArg
      >({
        query: queryArg => ({ url: `/equipment/${queryArg.id}/points` }),
        providesTags: ['Catalogue'],
      }),
      archiveEquipment: build.mutation<
        ArchiveEquipmentApiResponse,
        ArchiveEquipmentApiArg
      >({
        query: queryArg => ({
          url: `/equipment/${queryArg.id}/archive`,
          method: 'POST',
        }),
        invalidatesTags: ['Catalogue'],
      }),
      restoreEquipment: build.mutation<
        RestoreEquipmentApiResponse,
        RestoreEquipmentApiArg
      >({
        query: queryArg => ({
          url: `/equipment/${queryArg.id}/restore`,
          method: 'POST',
        }),
        invalidatesTags: ['Catalogue'],
      }),
      createEnergyPoint: build.mutation<
        CreateEnergyPointApiResponse,
        CreateEnergyPointApiArg
      >({
        query: queryArg => ({
          url: `/energy-points`,
          method: 'POST',
          body: queryArg.energyPointInput,
        }),
        invalidatesTags: ['Catalogue'],
      }),
      setPlanPosition: build.mutation<
        SetPlanPositionApiResponse,
        SetPlanPositionApiArg
      >({
        query: queryArg => ({
          url: `/energy-points/${queryArg.id}/plan-position`,
          method: 'PUT',
          body: queryArg.planPosition,
        }),
        invalidatesTags: ['Catalogue'],
      }),
      clearPlanPosition: build.mutation<
        ClearPlanPositionApiResponse,
        ClearPlanPositionApiArg
      >({
        query: queryArg => ({
          url: `/energy-points/${queryArg.id}/plan-position`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Catalogue'],
      }),
      updateEnergyPoint: build.mutation<
        UpdateEnergyPointApiResponse,
        UpdateEnergyPointApiArg
      >({
        query: queryArg => ({
          url: `/energy-points/${queryArg.id}`,
          method: 'PUT',
          body: queryArg.energyPointUpdate,
        }),
        invalidatesTags: ['Catalogue'],
      }),
      createTestPoint: build.mutation<
        CreateTestPointApiResponse,
        CreateTestPointApiArg
      >({
        query: queryArg => ({
          url: `/test-points`,
          method: 'POST',
          body: queryArg.testPointInput,
        }),
        invalidatesTags: ['Catalogue'],
      }),
      updateTestPoint: build.mutation<
        UpdateTestPointApiResponse,
        UpdateTestPointApiArg
      >({
        query: queryArg => ({
          url: `/test-points/${queryArg.id}`,
          method: 'PUT',
          body: queryArg.testPointUpdate,
        }),
        invalidatesTags: ['Catalogue'],
      }),
      getPoint: build.query<GetPointApiResponse, GetPointApiArg>({
        query: queryArg => ({ url: `/points/${queryArg.id}` }),
        providesTags: ['Catalogue'],
      }),
      deletePoint: build.mutation<DeletePointApiResponse, DeletePointApiArg>({
        query: queryArg => ({
          url: `/points/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Catalogue'],
      }),
      archivePoint: build.mutation<ArchivePointApiResponse, ArchivePointApiArg>(
        {
          query: queryArg => ({
            url: `/points/${queryArg.id}/archive`,
            method: 'POST',
          }),
          invalidatesTags: ['Catalogue'],
        },
      ),
      restorePoint: build.mutation<RestorePointApiResponse, RestorePointApiArg>(
        {
          query: queryArg => ({
            url: `/points/${queryArg.id}/restore`,
            method: 'POST',
          }),
          invalidatesTags: ['Catalogue'],
        },
      ),
      bindTag: build.mutation<BindTagApiResponse, BindTagApiArg>({
        query: queryArg => ({
          url: `/points/${queryArg.id}/tag`,
          method: 'PUT',
          body: queryArg.tagInput,
        }),
        invalidatesTags: ['Catalogue'],
      }),
      unbindTag: build.mutation<UnbindTagApiResponse, UnbindTagApiArg>({
        query: queryArg => ({
          url: `/points/${queryArg.id}/tag`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Catalogue'],
      }),
      createPanorama: build.mutation<
        CreatePanoramaApiResponse,
        CreatePanoramaApiArg
      >({
        query: queryArg => ({
          url: `/panoramas`,
          method: 'POST',
          body: queryArg.panoramaInput,
        }),
        invalidatesTags: ['Catalogue'],
      }),
      renamePanorama: build.mutation<
        RenamePanoramaApiResponse,
        RenamePanoramaApiArg
      >({
        query: queryArg => ({
          url: `/panoramas/${queryArg.id}`,
          method: 'PUT',
          body: queryArg.panoramaUpdate,
        }),
        invalidatesTags: ['Catalogue'],
      }),
      deletePanorama: build.mutation<
        DeletePanoramaApiResponse,
        DeletePanoramaApiArg
      >({
        query: queryArg => ({
          url: `/panoramas/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Catalogue'],
      }),
      setPointHotspot: build.mutation<
        SetPointHotspotApiResponse,
        SetPointHotspotApiArg
      >({
        query: queryArg => ({
          url: `/energy-points/${queryArg.id}/hotspot`,
          method: 'PUT',
          body: queryArg.hotspot,
        }),
        invalidatesTags: ['Catalogue'],
      }),
      clearPointHotspot: build.mutation<
        ClearPointHotspotApiResponse,
        ClearPointHotspotApiArg
      >({
        query: queryArg => ({
          url: `/energy-points/${queryArg.id}/hotspot`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Catalogue'],
      }),
      getTree: build.query<GetTreeApiResponse, GetTreeApiArg>({
        query: queryArg => ({ url: `/equipment/${queryArg.id}/tree` }),
        providesTags: ['Tree'],
      }),
      saveTreeDraft: build.mutation<
        SaveTreeDraftApiResponse,
        SaveTreeDraftApiArg
      >({
        query: queryArg => ({
          url: `/equipment/${queryArg.id}/tree`,
          method: 'PUT',
          body: queryArg.treeInput,
        }),
        invalidatesTags: ['Tree'],
      }),
      deleteTreeDraft: build.mutation<
        DeleteTreeDraftApiResponse,
        DeleteTreeDraftApiArg
      >({
        query: queryArg => ({
          url: `/equipment/${queryArg.id}/tree`,
          method: 'DELETE',
          params: {
            revision: queryArg.revision,
          },
        }),
        invalidatesTags: ['Tree'],
      }),
      validateTree: build.mutation<ValidateTreeApiResponse, ValidateTreeApiArg>(
        {
          query: queryArg => ({
            url: `/equipment/${queryArg.id}/tree/validate`,
            method: 'POST',
            body: queryArg.treeInput,
          }),
          invalidatesTags: ['TreeValidation'],
        },
      ),
      publishTree: build.mutation<PublishTreeApiResponse, PublishTreeApiArg>({
        query: queryArg => ({
          url: `/equipment/${queryArg.id}/tree/publish`,
          method: 'POST',
          params: {
            revision: queryArg.revision,
          },
        }),
        invalidatesTags: ['Tree'],
      }),
      getTreeVersion: build.query<
        GetTreeVersionApiResponse,
        GetTreeVersionApiArg
      >({
        query: queryArg => ({ url: `/trees/${queryArg.id}` }),
        providesTags: ['Tree'],
      }),
      listPermits: build.query<ListPermitsApiResponse, ListPermitsApiArg>({
        query: queryArg => ({
          url: `/permits`,
          params: {
            search: queryArg.search,
            state: queryArg.state,
            isOpen: queryArg.isOpen,
            equipmentId: queryArg.equipmentId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Permit'],
      }),
      createPermit: build.mutation<CreatePermitApiResponse, CreatePermitApiArg>(
        {
          query: queryArg => ({
            url: `/permits`,
            method: 'POST',
            body: queryArg.permitInput,
          }),
          invalidatesTags: ['Permit'],
        },
      ),
      getPermit: build.query<GetPermitApiResponse, GetPermitApiArg>({
        query: queryArg => ({ url: `/permits/${queryArg.id}` }),
        providesTags: ['Permit'],
      }),
      updatePermit: build.mutation<UpdatePermitApiResponse, UpdatePermitApiArg>(
        {
          query: queryArg => ({
            url: `/permits/${queryArg.id}`,
            method: 'PUT',
            body: queryArg.permitUpdate,
          }),
          invalidatesTags: ['Permit'],
        },
      ),
      deletePermit: build.mutation<DeletePermitApiResponse, DeletePermitApiArg>(
        {
          query: queryArg => ({
            url: `/permits/${queryArg.id}`,
            method: 'DELETE',
          }),
          invalidatesTags: ['Permit'],
        },
      ),
      listPermitPoints: build.query<
        ListPermitPointsApiResponse,
        ListPermitPointsApiArg
      >({
        query: queryArg => ({ url: `/permits/${queryArg.id}/points` }),
        providesTags: ['Permit'],
      }),
      listPermitEvents: build.query<
        ListPermitEventsApiResponse,
        ListPermitEventsApiArg
      >({
        query: queryArg => ({
          url: `/permits/${queryArg.id}/events`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Permit'],
      }),
      reassignPermit: build.mutation<
        ReassignPermitApiResponse,
        ReassignPermitApiArg
      >({
        query: queryArg => ({
          url: `/permits/${queryArg.id}/assignees`,
          method: 'PUT',
          body: queryArg.assigneesInput,
        }),
        invalidatesTags: ['Permit'],
      }),
      extendPermit: build.mutation<ExtendPermitApiResponse, ExtendPermitApiArg>(
        {
          query: queryArg => ({
            url: `/permits/${queryArg.id}/extend`,
            method: 'POST',
            body: queryArg.extensionInput,
          }),
          invalidatesTags: ['Permit'],
        },
      ),
      releasePermit: build.mutation<
        ReleasePermitApiResponse,
        ReleasePermitApiArg
      >({
        query: queryArg => ({
          url: `/permits/${queryArg.id}/release`,
          method: 'POST',
        }),
        invalidatesTags: ['Permit'],
      }),
      withdrawPermit: build.mutation<
        WithdrawPermitApiResponse,
        WithdrawPermitApiArg
      >({
        query: queryArg => ({
          url: `/permits/${queryArg.id}/withdraw`,
          method: 'POST',
        }),
        invalidatesTags: ['Permit'],
      }),
      cancelPermit: build.mutation<CancelPermitApiResponse, CancelPermitApiArg>(
        {
          query: queryArg => ({
            url: `/permits/${queryArg.id}/cancel`,
            method: 'POST',
          }),
          invalidatesTags: ['Permit'],
        },
      ),
      startPermit: build.mutation<StartPermitApiResponse, StartPermitApiArg>({
        query: queryArg => ({
          url: `/permits/${queryArg.id}/start`,
          method: 'POST',
          body: queryArg.startInput,
        }),
        invalidatesTags: ['Permit'],
      }),
      resumePermit: build.mutation<ResumePermitApiResponse, ResumePermitApiArg>(
        {
          query: queryArg => ({
            url: `/permits/${queryArg.id}/resume`,
            method: 'POST',
          }),
          invalidatesTags: ['Permit'],
        },
      ),
      endWork: build.mutation<EndWorkApiResponse, EndWorkApiArg>({
        query: queryArg => ({
          url: `/permits/${queryArg.id}/end-work`,
          method: 'POST',
          body: queryArg.endWorkInput,
        }),
        invalidatesTags: ['Permit'],
      }),
      recordAction: build.mutation<RecordActionApiResponse, RecordActionApiArg>(
        {
          query: queryArg => ({
            url: `/permits/${queryArg.id}/actions`,
            method: 'POST',
            body: queryArg.action,
          }),
          invalidatesTags: ['Permit'],
        },
      ),
      uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
        query: queryArg => ({
          url: `/media`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Media'],
      }),
      downloadMedia: build.query<DownloadMediaApiResponse, DownloadMediaApiArg>(
        {
          query: queryArg => ({
            url: `/media/${queryArg.id}`,
            params: {
              rendition: queryArg.rendition,
            },
          }),
          providesTags: ['Media'],
        },
      ),
      getChanges: build.mutation<GetChangesApiResponse, GetChangesApiArg>({
        query: queryArg => ({
          url: `/sync`,
          method: 'GET',
          params: {
            since: queryArg.since,
          },
        }),
        invalidatesTags: ['Sync'],
      }),
      listPermitSnapshots: build.mutation<
        ListPermitSnapshotsApiResponse,
        ListPermitSnapshotsApiArg
      >({
        query: queryArg => ({
          url: `/sync/permits`,
          method: 'GET',
          params: {
            ids: queryArg.ids,
          },
        }),
        invalidatesTags: ['Sync'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetHealthApiResponse = /** status 200 OK */ Health;
export type GetHealthApiArg = void;
export type GetSpecificationApiResponse = /** status 200 OK */ Blob;
export type GetSpecificationApiArg = void;
export type CreateSessionApiResponse = /** status 200 OK */ Session;
export type CreateSessionApiArg = {
  credentials: Credentials;
};
export type RefreshSessionApiResponse = /** status 200 OK */ Session;
export type RefreshSessionApiArg = {
  refreshTokenInput: RefreshTokenInput;
};
export type DeleteSessionApiResponse = unknown;
export type DeleteSessionApiArg = {
  refreshTokenInput: RefreshTokenInput;
};
export type RequestAccessCodeApiResponse = unknown;
export type RequestAccessCodeApiArg = {
  accessCodeRequest: AccessCodeRequest;
};
export type SetPasswordApiResponse = /** status 200 OK */ Session;
export type SetPasswordApiArg = {
  passwordReset: PasswordReset;
};
export type GetAccountApiResponse = /** status 200 OK */ Account;
export type GetAccountApiArg = void;
export type UpdateAccountApiResponse = /** status 200 OK */ User;
export type UpdateAccountApiArg = {
  contactInput: ContactInput;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  passwordChange: PasswordChange;
};
export type GetAccountDetailApiResponse = /** status 200 OK */ UserDetail;
export type GetAccountDetailApiArg = void;
export type AcknowledgeNoticeApiResponse = unknown;
export type AcknowledgeNoticeApiArg = {
  id: Id;
};
export type ListProfilesApiResponse = /** status 200 OK */ ProfileList;
export type ListProfilesApiArg = void;
export type CreateProfileApiResponse = /** status 201 Created */ Profile;
export type CreateProfileApiArg = {
  profileInput: ProfileInput;
};
export type UpdateProfileApiResponse = /** status 200 OK */ Profile;
export type UpdateProfileApiArg = {
  id: Id;
  profileInput: ProfileInput;
};
export type DeleteProfileApiResponse = unknown;
export type DeleteProfileApiArg = {
  id: Id;
};
export type ListUsersApiResponse = /** status 200 OK */ UserList;
export type ListUsersApiArg = {
  /** Matched as plain text, ignoring letter case and surrounding spaces. */
  search?: ShortText;
  filter?: UserFilter;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type CreateUserApiResponse = /** status 201 Created */ User;
export type CreateUserApiArg = {
  userInput: UserInput;
};
export type GetUserApiResponse = /** status 200 OK */ UserDetail;
export type GetUserApiArg = {
  id: Id;
};
export type UpdateUserApiResponse = /** status 200 OK */ User;
export type UpdateUserApiArg = {
  id: Id;
  userUpdate: UserUpdate;
};
export type CreateAccessCodeApiResponse = /** status 201 Created */ AccessCode;
export type CreateAccessCodeApiArg = {
  id: Id;
};
export type SendAccessCodeApiResponse = unknown;
export type SendAccessCodeApiArg = {
  id: Id;
};
export type CreateTrainingApiResponse = /** status 201 Created */ Training;
export type CreateTrainingApiArg = {
  id: Id;
  trainingInput: TrainingInput;
};
export type DeleteTrainingApiResponse = unknown;
export type DeleteTrainingApiArg = {
  id: Id;
};
export type CreateHealthCertificateApiResponse =
  /** status 201 Created */ HealthCertificate;
export type CreateHealthCertificateApiArg = {
  id: Id;
  healthCertificateInput: HealthCertificateInput;
};
export type DeleteHealthCertificateApiResponse = unknown;
export type DeleteHealthCertificateApiArg = {
  id: Id;
};
export type ListQualificationTypesApiResponse =
  /** status 200 OK */ QualificationTypeList;
export type ListQualificationTypesApiArg = void;
export type CreateQualificationTypeApiResponse =
  /** status 201 Created */ QualificationType;
export type CreateQualificationTypeApiArg = {
  qualificationTypeInput: QualificationTypeInput;
};
export type UpdateQualificationTypeApiResponse =
  /** status 200 OK */ QualificationType;
export type UpdateQualificationTypeApiArg = {
  id: Id;
  qualificationTypeInput: QualificationTypeInput;
};
export type DeleteQualificationTypeApiResponse = unknown;
export type DeleteQualificationTypeApiArg = {
  id: Id;
};
export type ListEligibilityApiResponse =
  /** status 200 OK */ UserEligibilityList;
export type ListEligibilityApiArg = {
  siteId: Id;
};
export type ListApiKeysApiResponse = /** status 200 OK */ ApiKeyList;
export type ListApiKeysApiArg = void;
export type CreateApiKeyApiResponse = /** status 201 Created */ CreatedApiKey;
export type CreateApiKeyApiArg = {
  apiKeyInput: ApiKeyInput;
};
export type RevokeApiKeyApiResponse = /** status 200 OK */ ApiKey;
export type RevokeApiKeyApiArg = {
  id: Id;
};
export type ListAuditEntriesApiResponse = /** status 200 OK */ AuditEntryList;
export type ListAuditEntriesApiArg = {
  /** Matched as plain text, ignoring letter case and surrounding spaces. */
  search?: ShortText;
  entityTypes?: AuditEntityType[];
  entityId?: Id;
  /** The author of the change. */
  userId?: Id;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type ListLocationsApiResponse = /** status 200 OK */ LocationList;
export type ListLocationsApiArg = void;
export type CreateLocationApiResponse = /** status 201 Created */ Location;
export type CreateLocationApiArg = {
  locationInput: LocationInput;
};
export type UpdateLocationApiResponse = /** status 200 OK */ Location;
export type UpdateLocationApiArg = {
  id: Id;
  locationUpdate: LocationUpdate;
};
export type DeleteLocationApiResponse = unknown;
export type DeleteLocationApiArg = {
  id: Id;
};
export type CreateFloorPlanApiResponse = /** status 201 Created */ FloorPlan;
export type CreateFloorPlanApiArg = {
  floorPlanInput: FloorPlanInput;
};
export type UpdateFloorPlanApiResponse = /** status 200 OK */ FloorPlan;
export type UpdateFloorPlanApiArg = {
  id: Id;
  floorPlanUpdate: FloorPlanUpdate;
};
export type DeleteFloorPlanApiResponse = unknown;
export type DeleteFloorPlanApiArg = {
  id: Id;
};
export type ConfirmFloorPlanReviewApiResponse = /** status 200 OK */ FloorPlan;
export type ConfirmFloorPlanReviewApiArg = {
  id: Id;
  versioned: Versioned;
};
export type ListEquipmentApiResponse = /** status 200 OK */ EquipmentList;
export type ListEquipmentApiArg = {
  /** Matched as plain text, ignoring letter case and surrounding spaces. */
  search?: ShortText;
  locationId?: Id;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type CreateEquipmentApiResponse = /** status 201 Created */ Equipment;
export type CreateEquipmentApiArg = {
  equipmentInput: EquipmentInput;
};
export type GetEquipmentApiResponse = /** status 200 OK */ Equipment;
export type GetEquipmentApiArg = {
  id: Id;
};
export type UpdateEquipmentApiResponse = /** status 200 OK */ Equipment;
export type UpdateEquipmentApiArg = {
  id: Id;
  equipmentUpdate: EquipmentUpdate;
};
export type DeleteEquipmentApiResponse = unknown;
export type DeleteEquipmentApiArg = {
  id: Id;
};
export type ListEquipmentPointsApiResponse =
  /** status 200 OK */ EquipmentPoints;
export type ListEquipmentPointsApiArg = {
  id: Id;
};
export type ArchiveEquipmentApiResponse = /** status 200 OK */ Equipment;
export type ArchiveEquipmentApiArg = {
  id: Id;
};
export type RestoreEquipmentApiResponse = /** status 200 OK */ Equipment;
export type RestoreEquipmentApiArg = {
  id: Id;
};
export type CreateEnergyPointApiResponse =
  /** status 201 Created */ EnergyPoint;
export type CreateEnergyPointApiArg = {
  energyPointInput: EnergyPointInput;
};
export type SetPlanPositionApiResponse = /** status 200 OK */ EnergyPoint;
export type SetPlanPositionApiArg = {
  id: Id;
  planPosition: PlanPosition;
};
export type ClearPlanPositionApiResponse = /** status 200 OK */ EnergyPoint;
export type ClearPlanPositionApiArg = {
  id: Id;
};
export type UpdateEnergyPointApiResponse = /** status 200 OK */ EnergyPoint;
export type UpdateEnergyPointApiArg = {
  id: Id;
  energyPointUpdate: EnergyPointUpdate;
};
export type CreateTestPointApiResponse = /** status 201 Created */ TestPoint;
export type CreateTestPointApiArg = {
  testPointInput: TestPointInput;
};
export type UpdateTestPointApiResponse = /** status 200 OK */ TestPoint;
export type UpdateTestPointApiArg = {
  id: Id;
  testPointUpdate: TestPointUpdate;
};
export type GetPointApiResponse = /** status 200 OK */ PointRecord;
export type GetPointApiArg = {
  id: Id;
};
export type DeletePointApiResponse = unknown;
export type DeletePointApiArg = {
  id: Id;
};
export type ArchivePointApiResponse = /** status 200 OK */ PointRecord;
export type ArchivePointApiArg = {
  id: Id;
};
export type RestorePointApiResponse = /** status 200 OK */ PointRecord;
export type RestorePointApiArg = {
  id: Id;
};
export type BindTagApiResponse = /** status 200 OK */ PointRecord;
export type BindTagApiArg = {
  id: Id;
  tagInput: TagInput;
};
export type UnbindTagApiResponse = /** status 200 OK */ PointRecord;
export type UnbindTagApiArg = {
  id: Id;
};
export type CreatePanoramaApiResponse = /** status 201 Created */ Panorama;
export type CreatePanoramaApiArg = {
  panoramaInput: PanoramaInput;
};
export type RenamePanoramaApiResponse = /** status 200 OK */ Panorama;
export type RenamePanoramaApiArg = {
  id: Id;
  panoramaUpdate: PanoramaUpdate;
};
export type DeletePanoramaApiResponse = unknown;
export type DeletePanoramaApiArg = {
  id: Id;
};
export type SetPointHotspotApiResponse = /** status 200 OK */ EnergyPoint;
export type SetPointHotspotApiArg = {
  id: Id;
  hotspot: Hotspot;
};
export type ClearPointHotspotApiResponse = /** status 200 OK */ EnergyPoint;
export type ClearPointHotspotApiArg = {
  id: Id;
};
export type GetTreeApiResponse = /** status 200 OK */ TreeOverview;
export type GetTreeApiArg = {
  id: Id;
};
export type SaveTreeDraftApiResponse = /** status 200 OK */ LotoTree;
export type SaveTreeDraftApiArg = {
  id: Id;
  treeInput: TreeInput;
};
export type DeleteTreeDraftApiResponse = unknown;
export type DeleteTreeDraftApiArg = {
  id: Id;
  /** The revision that was read. A stale one gives 409 `version_conflict`. */
  revision?: number;
};
export type ValidateTreeApiResponse = /** status 200 OK */ TreeValidation;
export type ValidateTreeApiArg = {
  id: Id;
  treeInput: TreeInput;
};
export type PublishTreeApiResponse = /** status 200 OK */ LotoTree;
export type PublishTreeApiArg = {
  id: Id;
  /** The revision that was read. A stale one gives 409 `version_conflict`. */
  revision?: number;
};
export type GetTreeVersionApiResponse = /** status 200 OK */ LotoTree;
export type GetTreeVersionApiArg = {
  id: Id;
};
export type ListPermitsApiResponse = /** status 200 OK */ PermitList;
export type ListPermitsApiArg = {
  /** Matched as plain text, ignoring letter case and surrounding spaces. */
  search?: ShortText;
  state?: PermitState;
  isOpen?: boolean;
  equipmentId?: Id;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type CreatePermitApiResponse = /** status 201 Created */ Permit;
export type CreatePermitApiArg = {
  permitInput: PermitInput;
};
export type GetPermitApiResponse = /** status 200 OK */ Permit;
export type GetPermitApiArg = {
  id: Id;
};
export type UpdatePermitApiResponse = /** status 200 OK */ Permit;
export type UpdatePermitApiArg = {
  id: Id;
  permitUpdate: PermitUpdate;
};
export type DeletePermitApiResponse = unknown;
export type DeletePermitApiArg = {
  id: Id;
};
export type ListPermitPointsApiResponse = /** status 200 OK */ PermitPointList;
export type ListPermitPointsApiArg = {
  id: Id;
};
export type ListPermitEventsApiResponse = /** status 200 OK */ PermitEventList;
export type ListPermitEventsApiArg = {
  id: Id;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type ReassignPermitApiResponse = /** status 200 OK */ Permit;
export type ReassignPermitApiArg = {
  id: Id;
  assigneesInput: AssigneesInput;
};
export type ExtendPermitApiResponse = /** status 200 OK */ Permit;
export type ExtendPermitApiArg = {
  id: Id;
  extensionInput: ExtensionInput;
};
export type ReleasePermitApiResponse = /** status 200 OK */ Permit;
export type ReleasePermitApiArg = {
  id: Id;
};
export type WithdrawPermitApiResponse = /** status 200 OK */ Permit;
export type WithdrawPermitApiArg = {
  id: Id;
};
export type CancelPermitApiResponse = /** status 200 OK */ Permit;
export type CancelPermitApiArg = {
  id: Id;
};
export type StartPermitApiResponse = /** status 200 OK */ Permit;
export type StartPermitApiArg = {
  id: Id;
  startInput: StartInput;
};
export type ResumePermitApiResponse = /** status 200 OK */ Permit;
export type ResumePermitApiArg = {
  id: Id;
};
export type EndWorkApiResponse = /** status 200 OK */ Permit;
export type EndWorkApiArg = {
  id: Id;
  endWorkInput: EndWorkInput;
};
export type RecordActionApiResponse = /** status 200 OK */ ActionResult;
export type RecordActionApiArg = {
  id: Id;
  action: Action;
};
export type UploadMediaApiResponse = /** status 201 Created */ Media;
export type UploadMediaApiArg = {
  body: {
    kind: MediaKind;
    file: Blob;
  };
};
export type DownloadMediaApiResponse = /** status 200 OK */ Blob;
export type DownloadMediaApiArg = {
  id: Id;
  /** Omit it for the original. */
  rendition?: MediaRendition;
};
export type GetChangesApiResponse = /** status 200 OK */ Changes;
export type GetChangesApiArg = {
  /** The `cursor` of the previous response. Omit it for a full download. */
  since?: string;
};
export type ListPermitSnapshotsApiResponse =
  /** status 200 OK */ PermitSnapshotList;
export type ListPermitSnapshotsApiArg = {
  ids: Id[];
};
export type Health = {
  status: string;
};
export type ErrorCode =
  | 'bad_credentials'
  | 'invalid_code'
  | 'unauthenticated'
  | 'disabled'
  | 'too_many_requests'
  | 'permission_denied'
  | 'not_assigned'
  | 'training_missing'
  | 'training_expired'
  | 'health_certificate_missing'
  | 'health_certificate_expired'
  | 'health_certificate_unfit'
  | 'invalid_state'
  | 'permit_state_changed'
  | 'point_not_in_permit'
  | 'point_not_locked'
  | 'already_locked'
  | 'not_lock_owner'
  | 'reason_required'
  | 'last_lock_required'
  | 'area_not_clear'
  | 'stale_test'
  | 'tag_mismatch'
  | 'tag_already_bound'
  | 'invalid_tree'
  | 'tree_missing'
  | 'tree_outdated'
  | 'point_in_use'
  | 'record_in_use'
  | 'location_cycle'
  | 'archived'
  | 'duplicate_code'
  | 'duplicate_name'
  | 'duplicate_email'
  | 'last_administrator'
  | 'version_conflict'
  | 'not_found'
  | 'payload_too_large'
  | 'invalid_request'
  | 'unavailable'
  | 'internal_error';
export type Error = {
  code: ErrorCode;
  /** Text for users. */
  reason: string;
  /** Text for users, by field name. */
  fieldErrors?: {
    [key: string]: string;
  };
  /** The refused action was still stored, as a rejected lock or a failed test. */
  isRecorded?: boolean;
};
export type Permission =
  | 'manage_users'
  | 'manage_catalogue'
  | 'issue_permit'
  | 'lock'
  | 'test'
  | 'view';
export type Permissions = Permission[];
export type Id = string;
export type User = {
  id: Id;
  name: string;
  email: string;
  phone?: string;
  profileId: Id;
  profileName: string;
  active: boolean;
  hasPassword: boolean;
  createdAt: string;
};
export type Session = {
  accessToken: string;
  refreshToken: string;
  permissions: Permissions;
  user: User;
};
export type EmailAddress = string;
export type Credentials = {
  email: EmailAddress;
  password: string;
};
export type RefreshTokenInput = {
  refreshToken: string;
};
export type AccessCodeRequest = {
  email: EmailAddress;
};
export type NewPassword = string;
export type PasswordReset = {
  email: EmailAddress;
  /** Letter case, spaces and hyphens are ignored. */
  code: string;
  password: NewPassword;
};
export type EnergyType =
  | 'electrical'
  | 'pneumatic'
  | 'hydraulic'
  | 'mechanical'
  | 'thermal'
  | 'chemical'
  | 'gravitational'
  | 'other';
export type EligibilityResult = {
  isEligible: boolean;
  endsAt?: string;
  code: ErrorCode;
  reason: string;
};
export type QualificationStatus = 'valid' | 'expired' | 'missing' | 'unfit';
export type QualificationCheck = {
  status: QualificationStatus;
  validTo?: string;
};
export type Eligibility = {
  siteId: Id;
  energyType: EnergyType;
  lock: EligibilityResult;
  test: EligibilityResult;
  training: QualificationCheck;
  healthCertificate: QualificationCheck;
};
export type OverrideNotice = {
  id: Id;
  permitId: Id;
  permitNumber: string;
  pointCode: string;
  lockNumber?: string;
  removedByName: string;
  reason: string;
  at: string;
};
export type Account = {
  user: User;
  permissions: Permissions;
  /** One entry per site and energy type. */
  eligibility: Eligibility[];
  /** Overrides of the user's locks that the user has not acknowledged. */
  notices: OverrideNotice[];
};
export type ShortText = string;
export type ContactInput = {
  phone?: ShortText;
};
export type PasswordChange = {
  currentPassword: string;
  password: NewPassword;
};
export type EnergyTypes = EnergyType[];
export type MediaUrl = string;
export type Training = {
  id: Id;
  userId: Id;
  qualificationTypeId: Id;
  qualificationTypeName: string;
  energyTypes: EnergyTypes;
  issuedAt: string;
  expiresAt: string;
  documentUrl?: MediaUrl;
};
export type HealthCertificate = {
  id: Id;
  userId: Id;
  fitForLockout: boolean;
  validFrom: string;
  validTo: string;
};
export type UserLock = {
  id: Id;
  permitId: Id;
  permitNumber: string;
  pointId: Id;
  pointCode: string;
  lockNumber?: string;
  appliedAt: string;
};
export type UserDetail = {
  user: User;
  permissions: Permissions;
  /** The latest current date among the sites, or in UTC if there is no site. */
  today: string;
  lockableEnergyTypes: EnergyTypes;
  testableEnergyTypes: EnergyTypes;
  health: QualificationCheck;
  trainings: Training[];
  healthCertificates: HealthCertificate[];
  locks: UserLock[];
};
export type Profile = {
  id: Id;
  /** The defaults are Administrator, Safety planner, Permit issuer, Authorised locker and Observer. */
  name: string;
  permissions: Permissions;
  userCount: number;
};
export type ProfileList = {
  items: Profile[];
  nextCursor: string | null;
};
export type Name = string;
export type ProfileInput = {
  name: Name;
  permissions: Permissions;
};
export type UserSummary = {
  user: User;
  /** The latest end date in the past. */
  expiredOn?: string;
  /** The next end date within 30 days. */
  expiresOn?: string;
};
export type UserList = {
  items: UserSummary[];
  nextCursor: string | null;
};
export type UserFilter = 'expiring' | 'expired' | 'disabled';
export type UserInput = {
  name: Name;
  email: EmailAddress;
  phone?: ShortText;
  profileId: Id;
  password?: NewPassword;
};
export type UserUpdate = {
  name: Name;
  email: EmailAddress;
  phone?: ShortText;
  profileId: Id;
  active: boolean;
};
export type AccessCode = {
  code: string;
  expiresAt: string;
};
export type TrainingInput = {
  qualificationTypeId: Id;
  issuedAt: string;
  /** Defaults to `issuedAt` plus the type's `validityDays`. */
  expiresAt?: string;
  documentUrl?: MediaUrl;
};
export type HealthCertificateInput = {
  fitForLockout: boolean;
  validFrom: string;
  validTo: string;
};
export type QualificationType = {
  id: Id;
  name: string;
  energyTypes: EnergyTypes;
  validityDays: number;
};
export type QualificationTypeList = {
  items: QualificationType[];
  nextCursor: string | null;
};
export type QualificationTypeInput = {
  name: Name;
  energyTypes: EnergyTypes;
  validityDays: number;
};
export type UserEligibility = {
  userId: Id;
  lockableEnergyTypes: EnergyTypes;
  testableEnergyTypes: EnergyTypes;
};
export type UserEligibilityList = {
  items: UserEligibility[];
  nextCursor: string | null;
};
export type ApiKeyScope = 'permits:read' | 'permits:write';
export type ApiKeyScopes = ApiKeyScope[];
export type ApiKey = {
  id: Id;
  name: string;
  /** The start of the key. */
  prefix: string;
  scopes: ApiKeyScopes;
  userId?: Id;
  userName?: string;
  createdAt: string;
  createdByName: string;
  /** Accurate to one minute. */
  lastUsedAt?: string;
  revoked: boolean;
  revokedAt?: string;
};
export type ApiKeyList = {
  items: ApiKey[];
  nextCursor: string | null;
};
export type CreatedApiKey = ApiKey & {
  /** The bearer token. No other response contains it. */
  key: string;
};
export type ApiKeyInput = {
  name: Name;
  scopes: ApiKeyScopes;
  userId?: Id;
};
export type AuditAction = 'created' | 'updated' | 'deleted';
export type AuditEntityType =
  | 'user'
  | 'password'
  | 'access_code'
  | 'profile'
  | 'qualification_type'
  | 'training'
  | 'health_certificate'
  | 'api_key'
  | 'location'
  | 'equipment'
  | 'energy_point'
  | 'test_point'
  | 'tree'
  | 'floor_plan'
  | 'panorama';
export type AuditField =
  | 'name'
  | 'code'
  | 'email'
  | 'phone'
  | 'profile'
  | 'active'
  | 'permissions'
  | 'qualificationType'
  | 'energyTypes'
  | 'validityDays'
  | 'issuedAt'
  | 'expiresAt'
  | 'document'
  | 'fitForLockout'
  | 'validFrom'
  | 'validTo'
  | 'scopes'
  | 'user'
  | 'revoked'
  | 'location'
  | 'locationKind'
  | 'timeZone'
  | 'description'
  | 'equipment'
  | 'energyPoint'
  | 'energyType'
  | 'energyMagnitude'
  | 'device'
  | 'method'
  | 'normalState'
  | 'isolatedState'
  | 'photo'
  | 'floorPlan'
  | 'planPosition'
  | 'panorama'
  | 'panoramaPosition'
  | 'image'
  | 'isReviewRequired'
  | 'testKind'
  | 'expectedValue'
  | 'unit'
  | 'tolerance'
  | 'instrument'
  | 'tag'
  | 'archived'
  | 'treeStatus'
  | 'treeVersion'
  | 'steps'
  | 'shutdownInstructions'
  | 'restoreInstructions';
export type AuditValueType =
  | 'text'
  | 'boolean'
  | 'date'
  | 'image'
  | 'permission'
  | 'energy_type'
  | 'test_kind'
  | 'tree_status'
  | 'api_key_scope';
export type AuditChange = {
  field: AuditField;
  valueType: AuditValueType;
  oldValues: string[];
  newValues: string[];
};
export type AuditEntry = {
  id: string;
  at: string;
  /** Absent for a change made from the command line. */
  userName?: string;
  action: AuditAction;
  entityType: AuditEntityType;
  entityId: Id;
  /** The name or code of the record, or of the person or equipment that it belongs to. */
  label: string;
  /** The equipment of an energy point, or the energy point of a test point. */
  parentLabel?: string;
  changes: AuditChange[];
};
export type AuditEntryList = {
  items: AuditEntry[];
  nextCursor: string | null;
};
export type Location = {
  id: Id;
  parentId?: Id;
  siteId: Id;
  name: string;
  /** Lower case, such as site, area, unit or room. */
  kind: string;
  path: string;
  /** An IANA name. Sites only. */
  timeZone?: string;
  version: number;
};
export type LocationList = {
  items: Location[];
  nextCursor: string | null;
};
export type LocationInput = {
  parentId?: string | null;
  name: Name;
  kind: Name;
  timeZone?: ShortText;
};
export type Versioned = {
  /** The version that was read. A stale one gives 409 `version_conflict`. */
  version: number;
};
export type LocationUpdate = LocationInput & Versioned;
export type FloorPlan = {
  id: Id;
  locationId: Id;
  name: string;
  imageUrl: MediaUrl;
  widthPx: number;
  heightPx: number;
  /** The image was replaced, and nobody has confirmed the positions since. */
  isReviewRequired: boolean;
  version: number;
};
export type FloorPlanFields = {
  name: Name;
  imageUrl: MediaUrl;
};
export type FloorPlanInput = FloorPlanFields & {
  locationId: Id;
};
export type FloorPlanUpdate = FloorPlanFields & Versioned;
export type Equipment = {
  id: Id;
  locationId: Id;
  siteId: Id;
  /** Unique in the site. */
  code: string;
  name: string;
  description: string;
  archived: boolean;
  /** The published version. */
  treeVersion?: number;
  treeStepCount?: number;
  hasTreeDraft: boolean;
  createdBy: Id;
  version: number;
};
export type EquipmentList = {
  items: Equipment[];
  nextCursor: string | null;
};
export type Code = string;
export type LongText = string;
export type EquipmentInput = {
  locationId: Id;
  code: Code;
  name: Name;
  description?: LongText;
};
export type EquipmentUpdate = EquipmentInput & Versioned;
export type RequiredLongText = string;
export type Fraction = number;
export type Yaw = number;
export type Pitch = number;
export type EnergyPointFields = {
  code: Code;
  name?: ShortText;
  energyType: EnergyType;
  energyMagnitude?: ShortText;
  device: Name;
  method: RequiredLongText;
  normalState?: ShortText;
  isolatedState?: ShortText;
  photoUrl?: MediaUrl;
  planId?: Id;
  planX?: Fraction;
  planY?: Fraction;
  panoramaId?: Id;
  panoYaw?: Yaw;
  panoPitch?: Pitch;
};
export type TagUid = string;
export type EnergyPoint = EnergyPointFields & {
  id: Id;
  equipmentId: Id;
  pano360Url?: MediaUrl;
  tagUid?: TagUid;
  tagInstalledAt?: string;
  archived: boolean;
  createdBy: Id;
  version: number;
};
export type TestKind = 'measurement' | 'pass_fail';
export type TestPoint = {
  id: Id;
  energyPointId: Id;
  /** Unique among the equipment's test points. */
  code: string;
  kind: TestKind;
  method: string;
  expectedValue: number;
  unit: string;
  tolerance: number;
  instrument: string;
  tagUid?: TagUid;
  tagInstalledAt?: string;
  archived: boolean;
  createdBy: Id;
  version: number;
};
export type EquipmentPoints = {
  energyPoints: EnergyPoint[];
  testPoints: TestPoint[];
};
export type EnergyPointInput = EnergyPointFields & {
  equipmentId: Id;
};
export type PlanPosition = {
  planId: Id;
  planX: Fraction;
  planY: Fraction;
};
export type EnergyPointUpdate = EnergyPointFields & Versioned;
export type Reading = number;
export type TestPointFields = {
  code: Code;
  kind?: TestKind;
  method: RequiredLongText;
  expectedValue?: Reading;
  unit?: ShortText;
  tolerance?: number;
  instrument?: ShortText;
};
export type TestPointInput = TestPointFields & {
  energyPointId: Id;
};
export type TestPointUpdate = TestPointFields & Versioned;
export type PointRecord = {
  energyPoint?: EnergyPoint;
  testPoint?: TestPoint;
};
export type TagInput = {
  tagUid: TagUid;
};
export type Panorama = {
  id: Id;
  locationId: Id;
  name: string;
  imageUrl: MediaUrl;
  version: number;
};
export type PanoramaInput = {
  locationId: Id;
  name: Name;
  imageUrl: MediaUrl;
};
export type PanoramaUpdate = {
  name: Name;
  version: number;
};
export type Hotspot = {
  panoramaId: Id;
  panoYaw: Yaw;
  panoPitch: Pitch;
};
export type TreeStatus = 'draft' | 'published' | 'retired';
export type StepKind = 'lock' | 'test';
export type TreeStep = {
  id: Id;
  parentStepId?: string | null;
  order: number;
  kind: StepKind;
  pointId: Id;
  instruction?: LongText;
};
export type TreeErrorCode =
  | 'lock_missing'
  | 'test_missing'
  | 'test_misplaced'
  | 'duplicate_point'
  | 'archived_point'
  | 'unknown_point';
export type TreeValidationError = {
  stepId?: Id;
  code: TreeErrorCode;
  reason: string;
};
export type LotoTree = {
  id: Id;
  equipmentId: Id;
  /** For a draft, the version that publishing gives it. */
  version: number;
  /** As in TreeOverview. */
  revision: number;
  status: TreeStatus;
  /** In depth-first order. */
  steps: TreeStep[];
  shutdownInstructions: string;
  restoreInstructions: string;
  validationErrors: TreeValidationError[];
};
export type TreeVersionSummary = {
  id: Id;
  version: number;
  status: TreeStatus;
  stepCount: number;
  publishedAt: string;
  publishedByName: string;
};
export type TreeOverview = {
  /** Counts the saves, discards and publications of the equipment's trees, from 0. */
  revision: number;
  draft?: LotoTree;
  published?: LotoTree;
  /** Newest first. */
  versions: TreeVersionSummary[];
};
export type TreeInput = {
  steps: TreeStep[];
  shutdownInstructions?: LongText;
  restoreInstructions?: LongText;
  /** The revision that was read. A stale one gives 409 `version_conflict`. */
  revision?: number;
};
export type TreeValidation = {
  validationErrors: TreeValidationError[];
};
export type PermitState =
  | 'draft'
  | 'isolating'
  | 'ready'
  | 'in_progress'
  | 'restoring'
  | 'closed'
  | 'cancelled';
export type AssignedUserIds = Id[];
export type StartBlockerCode =
  'point_not_locked' | 'test_pending' | 'test_failed' | 'scan_required';
export type StartBlocker = {
  code: StartBlockerCode;
  pointCount: number;
};
export type MarkerCounts = {
  unlocked: number;
  locked: number;
  tested: number;
  failed: number;
};
export type Permit = {
  id: Id;
  number: string;
  title: string;
  description: string;
  equipmentId: Id;
  equipmentCode: string;
  equipmentName: string;
  siteId: Id;
  treeVersion: number;
  state: PermitState;
  stateChangedAt: string;
  /** Active, restoring, or with a lock still listed. */
  isOpen: boolean;
  plannedStart: string;
  plannedEnd: string;
  issuerId: Id;
  assignedUserIds: AssignedUserIds;
  shutdownInstructions: string;
  restoreInstructions: string;
  startBlockers: StartBlocker[];
  /** Text for users. Work must stop while it is set. */
  stopWorkReason?: string;
  /** The time of the last failure during work. */
  workStoppedAt?: string;
  /** The issuer who last started or resumed the work. */
  startedById?: Id;
  markerCounts: MarkerCounts;
  /** Locks not yet removed, rejected ones included. */
  lockCount: number;
  version: number;
};
export type PermitList = {
  items: Permit[];
  nextCursor: string | null;
};
export type PermitInput = {
  title: Name;
  description?: LongText;
  equipmentId: Id;
  plannedStart: string;
  plannedEnd: string;
  assignedUserIds: AssignedUserIds;
};
export type PermitUpdate = PermitInput & Versioned;
export type PermitTest = {
  kind: TestKind;
  expectedValue: number;
  tolerance: number;
  minValue: number;
  maxValue: number;
  unit: string;
  instrument: string;
};
export type PointState = 'pending' | 'locked' | 'tested' | 'failed' | 'removed';
export type MarkerState = 'unlocked' | 'locked' | 'tested' | 'failed';
export type PermitLock = {
  id: Id;
  ownerId: Id;
  ownerName: string;
  lockNumber?: string;
  appliedAt: string;
  isConfirmed: boolean;
  /** The padlock may be on the device, but it does not count as a lock. */
  isRejected: boolean;
};
export type PermitPoint = {
  id: Id;
  permitId: Id;
  pointId: Id;
  energyPointId: Id;
  kind: StepKind;
  /** From 0. */
  stepIndex: number;
  code: string;
  energyType: EnergyType;
  method: string;
  instruction?: string;
  /** Lock rows. The point's name, or else its device. */
  name?: string;
  /** Lock rows. */
  energyMagnitude?: string;
  /** Lock rows. */
  normalState?: string;
  /** Lock rows. */
  isolatedState?: string;
  photoUrl?: MediaUrl;
  test?: PermitTest;
  /** A tag identified this point at release; for a test, its own or its energy point's. */
  isScanRequired: boolean;
  state: PointState;
  /** False while something recorded here by manual selection awaits confirmation. */
  isConfirmed: boolean;
  actorId?: Id;
  actorName?: string;
  at?: string;
  measuredValue?: number;
  lockNumber?: string;
  markerState?: MarkerState;
  /** Lock rows. The locks not yet removed, oldest first. */
  locks?: PermitLock[];
  /** The permit's version when this row last changed. */
  version: number;
};
export type PermitPointList = {
  items: PermitPoint[];
  nextCursor: string | null;
};
export type PermitEventType =
  | 'created'
  | 'updated'
  | 'released'
  | 'reassigned'
  | 'extended'
  | 'lock_applied'
  | 'lock_rejected'
  | 'lock_removed'
  | 'lock_overridden'
  | 'test_passed'
  | 'test_failed'
  | 'point_confirmed'
  | 'became_ready'
  | 'returned_to_isolating'
  | 'withdrawn'
  | 'started'
  | 'work_stopped'
  | 'resumed'
  | 'work_ended'
  | 'closed'
  | 'cancelled';
export type PermitEventPayload = {
  pointId?: Id;
  pointCode?: string;
  lockNumber?: string;
  lockOwnerName?: string;
  testKind?: TestKind;
  measuredValue?: number;
  unit?: string;
  /** Of an override, confirmation, refusal or stop. */
  reason?: string;
  isScanned?: boolean;
  isRecordedOffline?: boolean;
  isCrewContacted?: boolean;
  isAreaClear?: boolean;
  /** The other permit in which the test failed. */
  sourcePermitNumber?: string;
  otherPermitNumbers?: string[];
  addedUserNames?: string[];
  removedUserNames?: string[];
  plannedEnd?: string;
};
export type PermitEvent = {
  id: Id;
  permitId: Id;
  userId: Id;
  userName: string;
  apiKeyName?: string;
  actionId?: Id;
  deviceId?: string;
  type: PermitEventType;
  payload: PermitEventPayload;
  at: string;
  deviceTime?: string;
};
export type PermitEventList = {
  items: PermitEvent[];
  nextCursor: string | null;
};
export type AssigneesInput = {
  assignedUserIds: AssignedUserIds;
};
export type ExtensionInput = {
  plannedEnd: string;
};
export type StartInput = {
  isCrewContacted?: boolean;
};
export type EndWorkInput = {
  isAreaClear: boolean;
};
export type ActionResult = {
  permit: Permit;
  /** The changed rows. A replayed `actionId` returns their current state. */
  points: PermitPoint[];
  /** After a removal, the other open permits with locks on this point or equipment. */
  otherPermitNumbers?: string[];
};
export type ActionType = 'lock' | 'test' | 'remove' | 'confirm_point' | 'start';
export type Action = {
  type: ActionType;
  pointId?: Id;
  deviceTime: string;
  actionId?: Id;
  tagUid?: TagUid;
  lockNumber?: string;
  measuredValue?: number | null;
  lockId?: Id;
  overrideReason?: LongText;
  confirmationReason?: LongText;
  basePermitVersion?: number;
  expectedPermitState?: PermitState;
  isRecordedOffline?: boolean;
};
export type Media = {
  url: MediaUrl;
  widthPx: number;
  heightPx: number;
};
export type MediaKind = 'photo' | 'panorama' | 'plan' | 'document';
export type MediaRendition = 'original' | 'display' | 'thumbnail';
export type Person = {
  id: Id;
  name: string;
  phone?: string;
  active: boolean;
};
export type EntityType =
  | 'location'
  | 'equipment'
  | 'energy_point'
  | 'test_point'
  | 'floor_plan'
  | 'panorama'
  | 'person';
export type Deletion = {
  entityType: EntityType;
  id: Id;
};
export type PermitVersion = {
  id: Id;
  version: number;
};
export type Changes = {
  cursor: string;
  hasMore: boolean;
  /** `since` belongs to another database epoch or is unreadable, so this page begins a full download. After the last page, replace the cache whatever its versions. */
  isReset: boolean;
  serverTime: string;
  locations: Location[];
  equipment: Equipment[];
  energyPoints: EnergyPoint[];
  testPoints: TestPoint[];
  floorPlans: FloorPlan[];
  panoramas: Panorama[];
  people: Person[];
  deletions: Deletion[];
  /** Every open or draft permit that the caller can read. Like `account`, it comes on the last page, and only if it changed. */
  permits?: PermitVersion[];
  account?: Account;
};
export type PermitSnapshot = {
  permit: Permit;
  points: PermitPoint[];
};
export type PermitSnapshotList = {
  items: PermitSnapshot[];
  nextCursor: string | null;
};
export const {
  useGetHealthQuery,
  useGetSpecificationQuery,
  useCreateSessionMutation,
  useRefreshSessionMutation,
  useDeleteSessionMutation,
  useRequestAccessCodeMutation,
  useSetPasswordMutation,
  useGetAccountQuery,
  useUpdateAccountMutation,
  useChangePasswordMutation,
  useGetAccountDetailQuery,
  useAcknowledgeNoticeMutation,
  useListProfilesQuery,
  useCreateProfileMutation,
  useUpdateProfileMutation,
  useDeleteProfileMutation,
  useListUsersQuery,
  useCreateUserMutation,
  useGetUserQuery,
  useUpdateUserMutation,
  useCreateAccessCodeMutation,
  useSendAccessCodeMutation,
  useCreateTrainingMutation,
  useDeleteTrainingMutation,
  useCreateHealthCertificateMutation,
  useDeleteHealthCertificateMutation,
  useListQualificationTypesQuery,
  useCreateQualificationTypeMutation,
  useUpdateQualificationTypeMutation,
  useDeleteQualificationTypeMutation,
  useListEligibilityQuery,
  useListApiKeysQuery,
  useCreateApiKeyMutation,
  useRevokeApiKeyMutation,
  useListAuditEntriesQuery,
  useListLocationsQuery,
  useCreateLocationMutation,
  useUpdateLocationMutation,
  useDeleteLocationMutation,
  useCreateFloorPlanMutation,
  useUpdateFloorPlanMutation,
  useDeleteFloorPlanMutation,
  useConfirmFloorPlanReviewMutation,
  useListEquipmentQuery,
  useCreateEquipmentMutation,
  useGetEquipmentQuery,
  useUpdateEquipmentMutation,
  useDeleteEquipmentMutation,
  useListEquipmentPointsQuery,
  useArchiveEquipmentMutation,
  useRestoreEquipmentMutation,
  useCreateEnergyPointMutation,
  useSetPlanPositionMutation,
  useClearPlanPositionMutation,
  useUpdateEnergyPointMutation,
  useCreateTestPointMutation,
  useUpdateTestPointMutation,
  useGetPointQuery,
  useDeletePointMutation,
  useArchivePointMutation,
  useRestorePointMutation,
  useBindTagMutation,
  useUnbindTagMutation,
  useCreatePanoramaMutation,
  useRenamePanoramaMutation,
  useDeletePanoramaMutation,
  useSetPointHotspotMutation,
  useClearPointHotspotMutation,
  useGetTreeQuery,
  useSaveTreeDraftMutation,
  useDeleteTreeDraftMutation,
  useValidateTreeMutation,
  usePublishTreeMutation,
  useGetTreeVersionQuery,
  useListPermitsQuery,
  useCreatePermitMutation,
  useGetPermitQuery,
  useUpdatePermitMutation,
  useDeletePermitMutation,
  useListPermitPointsQuery,
  useListPermitEventsQuery,
  useReassignPermitMutation,
  useExtendPermitMutation,
  useReleasePermitMutation,
  useWithdrawPermitMutation,
  useCancelPermitMutation,
  useStartPermitMutation,
  useResumePermitMutation,
  useEndWorkMutation,
  useRecordActionMutation,
  useUploadMediaMutation,
  useDownloadMediaQuery,
  useGetChangesMutation,
  useListPermitSnapshotsMutation,
} = injectedRtkApi;
