openapi: 3.0.3
info:
  title: Hasp API
  version: 1.0.0
  description: |
    Isolation control for lockout/tagout: catalogue, permits, locks and zero-energy tests.

    **Access.** `x-permission` lists permissions of which the caller needs one; without it, any
    signed-in user may call. Only operations with `x-api-key-scope` accept an API key. A permit is
    readable with `view`, `issue_permit` or `manage_users`, by its assignees and lock owners, and
    by users whose own open permit shares its equipment or one of its points.

    **Fields.** Responses omit optional fields that have no value. Text is trimmed. A PUT replaces
    the record, so an omitted optional field is cleared.

    **Live updates.** Socket.IO at `/socket.io`, WebSocket transport, `auth: {token}`. After the
    server's `session:ready`, emit a join and await its `JoinResult` acknowledgement, then refetch.
    Each `:join` has a matching `:leave` with the same payload.

    | Subscription | `point:state` (PointStateEvent) | `permit:state` (Permit) |
    |---|---|---|
    | Automatic: permits that the user issued, last started or resumed, is assigned to or has a lock in | Every change | Every change |
    | `permit:join {permitId}` | Every change | Every change |
    | `plan:join {planId}`, needs access to every permit | Points placed on the plan | When `state` or `isOpen` changes, for permits with a point on the plan |
    | `permit-list:join {}`, needs access to every permit | None | Every change of every permit |

    Events carry the current state, so changes in quick succession can arrive as one.

    A plan's room also receives `plan:changed {planId}` when a point is added to the plan or removed
    from it. Refetch then: the room carries the events of a different set of points.
security:
  - bearerAuth: []

paths:
  /health:
    get:
      operationId: getHealth
      tags: [Health]
      summary: Succeeds when PostgreSQL answers
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }

  /openapi.yaml:
    get:
      operationId: getSpecification
      tags: [Health]
      summary: This file
      security: []
      responses:
        '200':
          description: OK
          content:
            application/yaml: {}
        default: { $ref: '#/components/responses/Error' }

  /auth/login:
    post:
      operationId: createSession
      tags: [Session]
      summary: Sign in
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }

  /auth/refresh:
    post:
      operationId: refreshSession
      tags: [Session]
      summary: Exchange a refresh token for a new token pair
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }

  /auth/logout:
    post:
      operationId: deleteSession
      tags: [Session]
      summary: Sign out
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenInput' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /auth/forgot-password:
    post:
      operationId: requestAccessCode
      tags: [Password]
      summary: Mail an access code that lasts one hour
      description: >-
        The response is the same whether or not a user has the address.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccessCodeRequest' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /auth/set-password:
    post:
      operationId: setPassword
      tags: [Password]
      summary: Set a password with an access code, and sign in
      description: >-
        Ends the user's other sessions. An unknown address and a wrong, used or expired code all
        give 422 `invalid_code`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordReset' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }

  /account:
    get:
      operationId: getAccount
      tags: [User]
      summary: The caller's permissions, eligibility and notices
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateAccount
      tags: [User]
      summary: Update the caller's contact details
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ContactInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }

  /account/password:
    post:
      operationId: changePassword
      tags: [Password]
      summary: Change the caller's password, and end the caller's other sessions
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChange' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /account/detail:
    get:
      operationId: getAccountDetail
      tags: [User]
      summary: The caller's own qualifications and locks
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserDetail' }
        default: { $ref: '#/components/responses/Error' }

  /notices/{id}/acknowledge:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: acknowledgeNotice
      tags: [Notice]
      summary: Acknowledge one of the caller's override notices
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /profiles:
    get:
      operationId: listProfiles
      tags: [User]
      summary: List profiles
      x-permission: [manage_users]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProfileList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createProfile
      tags: [User]
      summary: Create a profile
      x-permission: [manage_users]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Error' }

  /profiles/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: updateProfile
      tags: [User]
      summary: Update a profile
      x-permission: [manage_users]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteProfile
      tags: [User]
      summary: Delete a profile that no user has
      x-permission: [manage_users]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /users:
    get:
      operationId: listUsers
      tags: [User]
      summary: List users by name
      x-permission: [manage_users]
      parameters:
        - $ref: '#/components/parameters/Search'
        - name: filter
          in: query
          schema: { $ref: '#/components/schemas/UserFilter' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createUser
      tags: [User]
      summary: Create a user
      description: Without `password`, the user is mailed an invitation whose code lasts 7 days.
      x-permission: [manage_users]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }

  /users/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: getUser
      tags: [User]
      summary: A user with qualifications and locks
      x-permission: [manage_users]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserDetail' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateUser
      tags: [User]
      summary: Update, disable or enable a user
      x-permission: [manage_users]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }

  /users/{id}/access-code:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: createAccessCode
      tags: [Password]
      summary: Issue an access code without mail
      description: >-
        The code lasts 24 hours and replaces the user's earlier codes.
      x-permission: [manage_users]
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccessCode' }
        default: { $ref: '#/components/responses/Error' }

  /users/{id}/access-code/mail:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: sendAccessCode
      tags: [Password]
      summary: Mail an invitation, or a reset code to a user who has a password
      x-permission: [manage_users]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /users/{id}/trainings:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: createTraining
      tags: [User]
      summary: Record training
      x-permission: [manage_users]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TrainingInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Training' }
        default: { $ref: '#/components/responses/Error' }

  /trainings/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    delete:
      operationId: deleteTraining
      tags: [User]
      summary: Delete a training record
      x-permission: [manage_users]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /users/{id}/health-certificates:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: createHealthCertificate
      tags: [User]
      summary: Record a health certificate
      x-permission: [manage_users]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HealthCertificateInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HealthCertificate' }
        default: { $ref: '#/components/responses/Error' }

  /health-certificates/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    delete:
      operationId: deleteHealthCertificate
      tags: [User]
      summary: Delete a health certificate
      x-permission: [manage_users]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /qualification-types:
    get:
      operationId: listQualificationTypes
      tags: [User]
      summary: List qualification types
      x-permission: [manage_users]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QualificationTypeList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createQualificationType
      tags: [User]
      summary: Create a qualification type
      x-permission: [manage_users]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QualificationTypeInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QualificationType' }
        default: { $ref: '#/components/responses/Error' }

  /qualification-types/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: updateQualificationType
      tags: [User]
      summary: Update a qualification type
      x-permission: [manage_users]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QualificationTypeInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QualificationType' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteQualificationType
      tags: [User]
      summary: Delete a qualification type that no training uses
      x-permission: [manage_users]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /eligibility:
    get:
      operationId: listEligibility
      tags: [User]
      summary: What each active user may lock and test today, without the reasons
      x-permission: [issue_permit, manage_users]
      parameters:
        - name: siteId
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserEligibilityList' }
        default: { $ref: '#/components/responses/Error' }

  /api-keys:
    get:
      operationId: listApiKeys
      tags: [ApiKey]
      summary: List API keys, newest first and revoked ones last
      x-permission: [manage_users]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApiKeyList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createApiKey
      tags: [ApiKey]
      summary: Create an API key
      x-permission: [manage_users]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ApiKeyInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CreatedApiKey' }
        default: { $ref: '#/components/responses/Error' }

  /api-keys/{id}/revoke:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: revokeApiKey
      tags: [ApiKey]
      summary: Revoke an API key
      x-permission: [manage_users]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApiKey' }
        default: { $ref: '#/components/responses/Error' }

  /audit-log:
    get:
      operationId: listAuditEntries
      tags: [Audit]
      summary: List changes to people, profiles, keys and the catalogue, newest first
      description: >-
        `search` matches `label` and `userName`.
      x-permission: [manage_users]
      parameters:
        - $ref: '#/components/parameters/Search'
        - name: entityTypes
          in: query
          explode: false
          schema:
            { type: array, maxItems: 20, items: { $ref: '#/components/schemas/AuditEntityType' } }
        - name: entityId
          in: query
          schema: { $ref: '#/components/schemas/Id' }
        - name: userId
          in: query
          description: The author of the change.
          schema: { $ref: '#/components/schemas/Id' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditEntryList' }
        default: { $ref: '#/components/responses/Error' }

  /locations:
    get:
      operationId: listLocations
      tags: [Catalogue]
      summary: List all locations
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LocationList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createLocation
      tags: [Catalogue]
      summary: Create a location
      x-permission: [manage_users, manage_catalogue]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LocationInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Location' }
        default: { $ref: '#/components/responses/Error' }

  /locations/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: updateLocation
      tags: [Catalogue]
      summary: Rename or move a location
      x-permission: [manage_users, manage_catalogue]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LocationUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Location' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteLocation
      tags: [Catalogue]
      summary: Delete an empty location
      x-permission: [manage_users, manage_catalogue]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /floor-plans:
    post:
      operationId: createFloorPlan
      tags: [Catalogue]
      summary: Add a floor plan to a location
      x-permission: [manage_users, manage_catalogue]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FloorPlanInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FloorPlan' }
        default: { $ref: '#/components/responses/Error' }

  /floor-plans/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: updateFloorPlan
      tags: [Catalogue]
      summary: Rename a floor plan or replace its image
      description: A new image sets `isReviewRequired` if the plan has points.
      x-permission: [manage_users, manage_catalogue]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FloorPlanUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FloorPlan' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteFloorPlan
      tags: [Catalogue]
      summary: Delete a floor plan and clear its points' positions
      x-permission: [manage_users, manage_catalogue]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /floor-plans/{id}/confirm-review:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: confirmFloorPlanReview
      tags: [Catalogue]
      summary: Confirm that the positions match the replaced image
      x-permission: [manage_users, manage_catalogue]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Versioned' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FloorPlan' }
        default: { $ref: '#/components/responses/Error' }

  /equipment:
    get:
      operationId: listEquipment
      tags: [Catalogue]
      summary: List equipment by code
      parameters:
        - $ref: '#/components/parameters/Search'
        - name: locationId
          in: query
          schema: { $ref: '#/components/schemas/Id' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EquipmentList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createEquipment
      tags: [Catalogue]
      summary: Create equipment
      x-permission: [manage_catalogue]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EquipmentInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Equipment' }
        default: { $ref: '#/components/responses/Error' }

  /equipment/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: getEquipment
      tags: [Catalogue]
      summary: Read equipment
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Equipment' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateEquipment
      tags: [Catalogue]
      summary: Update equipment
      x-permission: [manage_catalogue]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EquipmentUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Equipment' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteEquipment
      tags: [Catalogue]
      summary: Delete draft equipment with its points
      description: >-
        Allowed for its creator or an administrator, while no published tree and no permit
        references the equipment or its points.
      x-permission: [manage_catalogue]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /equipment/{id}/points:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: listEquipmentPoints
      tags: [Catalogue]
      summary: The equipment's energy points and test points
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EquipmentPoints' }
        default: { $ref: '#/components/responses/Error' }

  /equipment/{id}/archive:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: archiveEquipment
      tags: [Catalogue]
      summary: Archive equipment that no open permit uses
      x-permission: [manage_catalogue]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Equipment' }
        default: { $ref: '#/components/responses/Error' }

  /equipment/{id}/restore:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: restoreEquipment
      tags: [Catalogue]
      summary: Restore archived equipment
      x-permission: [manage_catalogue]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Equipment' }
        default: { $ref: '#/components/responses/Error' }

  /energy-points:
    post:
      operationId: createEnergyPoint
      tags: [Catalogue]
      summary: Create an energy point
      x-permission: [manage_catalogue]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EnergyPointInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EnergyPoint' }
        default: { $ref: '#/components/responses/Error' }

  /energy-points/{id}/plan-position:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: setPlanPosition
      tags: [Catalogue]
      summary: Position an energy point on a floor plan at its site
      x-permission: [manage_users, manage_catalogue]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PlanPosition' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EnergyPoint' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: clearPlanPosition
      tags: [Catalogue]
      summary: Remove an energy point from its floor plan
      x-permission: [manage_users, manage_catalogue]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EnergyPoint' }
        default: { $ref: '#/components/responses/Error' }

  /energy-points/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: updateEnergyPoint
      tags: [Catalogue]
      summary: Update an energy point
      x-permission: [manage_catalogue]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EnergyPointUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EnergyPoint' }
        default: { $ref: '#/components/responses/Error' }

  /test-points:
    post:
      operationId: createTestPoint
      tags: [Catalogue]
      summary: Create a test point
      x-permission: [manage_catalogue]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TestPointInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TestPoint' }
        default: { $ref: '#/components/responses/Error' }

  /test-points/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: updateTestPoint
      tags: [Catalogue]
      summary: Update a test point
      x-permission: [manage_catalogue]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TestPointUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TestPoint' }
        default: { $ref: '#/components/responses/Error' }

  /points/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: getPoint
      tags: [Catalogue]
      summary: Read a point of either type
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PointRecord' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePoint
      tags: [Catalogue]
      summary: Delete a draft point
      description: >-
        Allowed for its creator or an administrator, while no published tree and no permit
        references the point. Deleting an energy point deletes its test points.
      x-permission: [manage_catalogue]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /points/{id}/archive:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: archivePoint
      tags: [Catalogue]
      summary: Archive a point that no open permit contains
      x-permission: [manage_catalogue]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PointRecord' }
        default: { $ref: '#/components/responses/Error' }

  /points/{id}/restore:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: restorePoint
      tags: [Catalogue]
      summary: Restore an archived point
      x-permission: [manage_catalogue]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PointRecord' }
        default: { $ref: '#/components/responses/Error' }

  /points/{id}/tag:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: bindTag
      tags: [Catalogue]
      summary: Bind a tag to a point, replacing the point's previous tag
      description: >-
        Repeating a binding succeeds. A UID bound to another point of either type gives 409
        `tag_already_bound`, and `reason` names that point.
      x-permission: [manage_catalogue]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TagInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PointRecord' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unbindTag
      tags: [Catalogue]
      summary: Retire the point's tag
      x-permission: [manage_catalogue]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PointRecord' }
        default: { $ref: '#/components/responses/Error' }

  /panoramas:
    post:
      operationId: createPanorama
      tags: [Catalogue]
      summary: Add a 360° view to a location
      description: '`imageUrl` is an upload of kind `panorama`.'
      x-permission: [manage_catalogue]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PanoramaInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Panorama' }
        default: { $ref: '#/components/responses/Error' }

  /panoramas/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: renamePanorama
      tags: [Catalogue]
      summary: Rename a 360° view
      description: The image cannot change, because the hotspots' angles refer to it.
      x-permission: [manage_catalogue]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PanoramaUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Panorama' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePanorama
      tags: [Catalogue]
      summary: Delete a 360° view and its hotspots
      x-permission: [manage_catalogue]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /energy-points/{id}/hotspot:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: setPointHotspot
      tags: [Catalogue]
      summary: Place an energy point in a 360° view at its site, replacing its previous hotspot
      x-permission: [manage_catalogue]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Hotspot' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EnergyPoint' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: clearPointHotspot
      tags: [Catalogue]
      summary: Remove the energy point's hotspot, if it has one
      x-permission: [manage_catalogue]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EnergyPoint' }
        default: { $ref: '#/components/responses/Error' }

  /equipment/{id}/tree:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: getTree
      tags: [Tree]
      summary: The equipment's draft, published tree and version list
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TreeOverview' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: saveTreeDraft
      tags: [Tree]
      summary: Save the draft, valid or not
      x-permission: [manage_catalogue]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TreeInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LotoTree' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteTreeDraft
      tags: [Tree]
      summary: Discard the draft
      x-permission: [manage_catalogue]
      parameters:
        - $ref: '#/components/parameters/TreeRevision'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /equipment/{id}/tree/validate:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: validateTree
      tags: [TreeValidation]
      summary: Validate steps without saving them
      x-permission: [manage_catalogue]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TreeInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TreeValidation' }
        default: { $ref: '#/components/responses/Error' }

  /equipment/{id}/tree/publish:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: publishTree
      tags: [Tree]
      summary: Publish the draft as a new version
      x-permission: [manage_catalogue]
      parameters:
        - $ref: '#/components/parameters/TreeRevision'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LotoTree' }
        default: { $ref: '#/components/responses/Error' }

  /trees/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: getTreeVersion
      tags: [Tree]
      summary: Read one version of a tree
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LotoTree' }
        default: { $ref: '#/components/responses/Error' }

  /permits:
    get:
      operationId: listPermits
      tags: [Permit]
      summary: List the permits that the caller can read, newest first
      x-api-key-scope: permits:read
      parameters:
        - $ref: '#/components/parameters/Search'
        - name: state
          in: query
          schema: { $ref: '#/components/schemas/PermitState' }
        - name: isOpen
          in: query
          schema: { type: boolean }
        - name: equipmentId
          in: query
          schema: { $ref: '#/components/schemas/Id' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PermitList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createPermit
      tags: [Permit]
      summary: Create a draft with the points of the equipment's published tree
      x-permission: [issue_permit]
      x-api-key-scope: permits:write
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PermitInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Permit' }
        default: { $ref: '#/components/responses/Error' }

  /permits/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: getPermit
      tags: [Permit]
      summary: Read a permit
      x-api-key-scope: permits:read
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Permit' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updatePermit
      tags: [Permit]
      summary: Update a draft, which takes the current tree version
      x-permission: [issue_permit]
      x-api-key-scope: permits:write
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PermitUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Permit' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePermit
      tags: [Permit]
      summary: Delete the caller's own draft
      x-permission: [issue_permit]
      x-api-key-scope: permits:write
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /permits/{id}/points:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: listPermitPoints
      tags: [Permit]
      summary: All of the permit's points, in step order
      x-api-key-scope: permits:read
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PermitPointList' }
        default: { $ref: '#/components/responses/Error' }

  /permits/{id}/events:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: listPermitEvents
      tags: [Permit]
      summary: The permit's history, newest first
      x-api-key-scope: permits:read
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PermitEventList' }
        default: { $ref: '#/components/responses/Error' }

  /permits/{id}/assignees:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: reassignPermit
      tags: [Permit]
      summary: Replace the assigned users
      x-permission: [issue_permit]
      x-api-key-scope: permits:write
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AssigneesInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Permit' }
        default: { $ref: '#/components/responses/Error' }

  /permits/{id}/extend:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: extendPermit
      tags: [Permit]
      summary: Move the planned end
      x-permission: [issue_permit]
      x-api-key-scope: permits:write
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ExtensionInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Permit' }
        default: { $ref: '#/components/responses/Error' }

  /permits/{id}/release:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: releasePermit
      tags: [Permit]
      summary: Release a draft for isolation
      x-permission: [issue_permit]
      x-api-key-scope: permits:write
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Permit' }
        default: { $ref: '#/components/responses/Error' }

  /permits/{id}/withdraw:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: withdrawPermit
      tags: [Permit]
      summary: Return a ready permit to isolating and reset its tests
      x-permission: [issue_permit]
      x-api-key-scope: permits:write
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Permit' }
        default: { $ref: '#/components/responses/Error' }

  /permits/{id}/cancel:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: cancelPermit
      tags: [Permit]
      summary: Cancel a draft or isolating permit
      x-permission: [issue_permit]
      x-api-key-scope: permits:write
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Permit' }
        default: { $ref: '#/components/responses/Error' }

  /permits/{id}/start:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: startPermit
      tags: [Permit]
      summary: Start work if the start rule holds
      x-permission: [issue_permit]
      x-api-key-scope: permits:write
      requestBody:
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StartInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Permit' }
        default: { $ref: '#/components/responses/Error' }

  /permits/{id}/resume:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: resumePermit
      tags: [Permit]
      summary: Clear stopWorkReason if the start rule holds again
      x-permission: [issue_permit]
      x-api-key-scope: permits:write
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Permit' }
        default: { $ref: '#/components/responses/Error' }

  /permits/{id}/end-work:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: endWork
      tags: [Permit]
      summary: End work and begin restoration
      x-permission: [issue_permit]
      x-api-key-scope: permits:write
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EndWorkInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Permit' }
        default: { $ref: '#/components/responses/Error' }

  /permits/{id}/actions:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: recordAction
      tags: [Permit]
      summary: Lock, test, remove, confirm or start
      description: >-
        The permission depends on `type` and is checked with the isolation rules, because some
        refused actions are still stored (`Error.isRecorded`).
      x-api-key-scope: permits:write
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Action' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ActionResult' }
        default: { $ref: '#/components/responses/Error' }

  /media:
    post:
      operationId: uploadMedia
      tags: [Media]
      summary: Store an image
      description: >-
        Accepts JPEG, PNG and WebP of at most 80 megapixels: 10 MB for a photo or a document, 30 MB
        for a plan or a panorama. A panorama's width must be 1.9 to 2.1 times its height. A document
        needs `manage_users`. An upload that is not saved in a record within 24 hours is removed.
      x-permission: [manage_catalogue, manage_users]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [kind, file]
              properties:
                kind: { $ref: '#/components/schemas/MediaKind' }
                file: { type: string, format: binary }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Media' }
        default: { $ref: '#/components/responses/Error' }

  /media/{id}:
    get:
      operationId: downloadMedia
      tags: [Media]
      summary: Download an image
      description: A document is readable with `manage_users`, and by the user whose training it proves.
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - name: rendition
          in: query
          description: Omit it for the original.
          schema: { $ref: '#/components/schemas/MediaRendition' }
      responses:
        '200':
          description: OK
          headers:
            Cache-Control: { required: true, schema: { type: string } }
            Vary: { required: true, schema: { type: string } }
          content:
            image/*:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }

  /sync:
    get:
      operationId: getChanges
      tags: [Sync]
      summary: Changes since a cursor
      parameters:
        - name: since
          in: query
          description: The `cursor` of the previous response. Omit it for a full download.
          schema: { type: string, maxLength: 500 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Changes' }
        default: { $ref: '#/components/responses/Error' }

  /sync/permits:
    get:
      operationId: listPermitSnapshots
      tags: [Sync]
      summary: Permits with their points, read in one database snapshot
      description: >-
        Ids that are unknown, or that the caller cannot read, are left out.
      parameters:
        - name: ids
          in: query
          required: true
          explode: false
          schema: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/Id' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PermitSnapshotList' }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      description: An access token or an API key.

  parameters:
    RecordId:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    TreeRevision:
      name: revision
      in: query
      description: The revision that was read. A stale one gives 409 `version_conflict`.
      schema: { type: integer }
    Search:
      name: search
      in: query
      description: Matched as plain text, ignoring letter case and surrounding spaces.
      schema: { $ref: '#/components/schemas/ShortText' }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 2000 }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 200, default: 50 }

  responses:
    Error:
      x-go-name: ErrorResponse
      description: >-
        401 authentication, 403 permission, 404 unknown record, 409 state conflict, 413 body too
        large, 422 any other refusal, 429 throttled.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    Id: { type: string, format: uuid }
    # A required text needs a character that trimming keeps. In Go, \s matches only ASCII spaces.
    Name: { type: string, maxLength: 120, pattern: '^[^\x00]*[^\x00\s\v\x85\p{Z}][^\x00]*$' }
    Code:
      type: string
      description: 1 to 40 characters after trimming. Compared without letter case.
      maxLength: 120
      pattern: '^[^\x00]*[^\x00\s\v\x85\p{Z}][^\x00]*$'
    ShortText: { type: string, maxLength: 120, pattern: '^[^\x00]*$' }
    LongText: { type: string, maxLength: 2000, pattern: '^[^\x00]*$' }
    RequiredLongText:
      type: string
      maxLength: 2000
      pattern: '^[^\x00]*[^\x00\s\v\x85\p{Z}][^\x00]*$'
    EmailAddress:
      type: string
      description: Trimmed and stored in lower case.
      maxLength: 254
      pattern: '^\s*[^\x00\s@]+@[^\x00\s@]+\s*$'
    NewPassword:
      type: string
      description: At most 72 bytes in UTF-8.
      minLength: 10
      maxLength: 72
    MediaUrl: { type: string, pattern: '^/media/[0-9a-f-]{36}$' }
    MediaKind:
      type: string
      enum: [photo, panorama, plan, document]
    MediaRendition:
      type: string
      description: >-
        `original` is the uploaded file. The others are upright JPEGs with a longer side of at most
        480 pixels for `thumbnail`; for `display`, 1,600 (photo), 2,400 (document) or 4,096 (plan,
        panorama).
      enum: [original, display, thumbnail]
    Media:
      type: object
      description: The size is the original's, after its EXIF orientation is applied.
      required: [url, widthPx, heightPx]
      properties:
        url: { $ref: '#/components/schemas/MediaUrl' }
        widthPx: { type: integer }
        heightPx: { type: integer }
    TagUid:
      type: string
      description: >-
        Hexadecimal bytes. Input may use either letter case and colons, hyphens or spaces; responses
        use upper case without separators.
      pattern: '^[0-9A-Fa-f: -]{8,40}$'
    Reading: { type: number, format: double, minimum: -1000000000, maximum: 1000000000 }
    Fraction: { type: number, format: double, minimum: 0, maximum: 1 }
    Yaw: { type: number, format: double, minimum: -180, maximum: 180 }
    Pitch: { type: number, format: double, minimum: -90, maximum: 90 }
    Permission:
      type: string
      enum: [manage_users, manage_catalogue, issue_permit, lock, test, view]
    EnergyType:
      type: string
      enum: [electrical, pneumatic, hydraulic, mechanical, thermal, chemical, gravitational, other]
    EnergyTypes:
      type: array
      maxItems: 8
      items: { $ref: '#/components/schemas/EnergyType' }
    Permissions:
      type: array
      maxItems: 6
      items: { $ref: '#/components/schemas/Permission' }
    AssignedUserIds:
      type: array
      maxItems: 200
      items: { $ref: '#/components/schemas/Id' }

    ErrorCode:
      type: string
      enum:
        - bad_credentials
        - invalid_code
        - unauthenticated
        - disabled
        - too_many_requests
        - permission_denied
        - not_assigned
        - training_missing
        - training_expired
        - health_certificate_missing
        - health_certificate_expired
        - health_certificate_unfit
        - invalid_state
        - permit_state_changed
        - point_not_in_permit
        - point_not_locked
        - already_locked
        - not_lock_owner
        - reason_required
        - last_lock_required
        - area_not_clear
        - stale_test
        - tag_mismatch
        - tag_already_bound
        - invalid_tree
        - tree_missing
        - tree_outdated
        - point_in_use
        - record_in_use
        - location_cycle
        - archived
        - duplicate_code
        - duplicate_name
        - duplicate_email
        - last_administrator
        - version_conflict
        - not_found
        - payload_too_large
        - invalid_request
        - unavailable
        - internal_error
    Error:
      type: object
      required: [code, reason]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        reason: { type: string, description: Text for users. }
        fieldErrors:
          type: object
          description: Text for users, by field name.
          additionalProperties: { type: string }
        isRecorded:
          type: boolean
          description: The refused action was still stored, as a rejected lock or a failed test.
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }

    Credentials:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        password: { type: string, maxLength: 1000 }
    RefreshTokenInput:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string, maxLength: 500 }
    Session:
      type: object
      required: [accessToken, refreshToken, permissions, user]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        permissions: { $ref: '#/components/schemas/Permissions' }
        user: { $ref: '#/components/schemas/User' }
    AccessCodeRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
    AccessCode:
      type: object
      required: [code, expiresAt]
      properties:
        code: { type: string, example: K7QM-4XTD }
        expiresAt: { type: string, format: date-time }
    PasswordReset:
      type: object
      required: [email, code, password]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        code:
          type: string
          description: Letter case, spaces and hyphens are ignored.
          maxLength: 100
        password: { $ref: '#/components/schemas/NewPassword' }
    PasswordChange:
      type: object
      required: [currentPassword, password]
      properties:
        currentPassword: { type: string, maxLength: 1000 }
        password: { $ref: '#/components/schemas/NewPassword' }

    ContactInput:
      type: object
      description: Only an administrator can change a name or an e-mail address.
      properties:
        phone: { $ref: '#/components/schemas/ShortText' }
    Account:
      type: object
      required: [user, permissions, eligibility, notices]
      properties:
        user: { $ref: '#/components/schemas/User' }
        permissions: { $ref: '#/components/schemas/Permissions' }
        eligibility:
          type: array
          description: One entry per site and energy type.
          items: { $ref: '#/components/schemas/Eligibility' }
        notices:
          type: array
          description: Overrides of the user's locks that the user has not acknowledged.
          items: { $ref: '#/components/schemas/OverrideNotice' }
    Eligibility:
      type: object
      required: [siteId, energyType, lock, test, training, healthCertificate]
      properties:
        siteId: { $ref: '#/components/schemas/Id' }
        energyType: { $ref: '#/components/schemas/EnergyType' }
        lock: { $ref: '#/components/schemas/EligibilityResult' }
        test: { $ref: '#/components/schemas/EligibilityResult' }
        training: { $ref: '#/components/schemas/QualificationCheck' }
        healthCertificate: { $ref: '#/components/schemas/QualificationCheck' }
    EligibilityResult:
      type: object
      description: >-
        `code` and `reason` are the refusal that applies now or, if `isEligible`, from `endsAt`.
      required: [isEligible, code, reason]
      properties:
        isEligible: { type: boolean }
        endsAt: { type: string, format: date-time }
        code: { $ref: '#/components/schemas/ErrorCode' }
        reason: { type: string }
    QualificationStatus:
      type: string
      enum: [valid, expired, missing, unfit]
    QualificationCheck:
      type: object
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/QualificationStatus' }
        validTo: { type: string, format: date }
    OverrideNotice:
      type: object
      required: [id, permitId, permitNumber, pointCode, removedByName, reason, at]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        permitId: { $ref: '#/components/schemas/Id' }
        permitNumber: { type: string }
        pointCode: { type: string }
        lockNumber: { type: string }
        removedByName: { type: string }
        reason: { type: string }
        at: { type: string, format: date-time }

    ProfileInput:
      type: object
      required: [name, permissions]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        permissions: { $ref: '#/components/schemas/Permissions' }
    Profile:
      type: object
      required: [id, name, permissions, userCount]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name:
          type: string
          description: >-
            The defaults are Administrator, Safety planner, Permit issuer, Authorised locker and
            Observer.
        permissions: { $ref: '#/components/schemas/Permissions' }
        userCount: { type: integer }
    ProfileList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Profile' } }
        nextCursor: { type: string, nullable: true }
    UserInput:
      type: object
      required: [name, email, profileId]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        email: { $ref: '#/components/schemas/EmailAddress' }
        phone: { $ref: '#/components/schemas/ShortText' }
        profileId: { $ref: '#/components/schemas/Id' }
        password: { $ref: '#/components/schemas/NewPassword' }
    UserUpdate:
      type: object
      required: [name, email, profileId, active]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        email: { $ref: '#/components/schemas/EmailAddress' }
        phone: { $ref: '#/components/schemas/ShortText' }
        profileId: { $ref: '#/components/schemas/Id' }
        active: { type: boolean }
    User:
      type: object
      required: [id, name, email, profileId, profileName, active, hasPassword, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        email: { type: string }
        phone: { type: string }
        profileId: { $ref: '#/components/schemas/Id' }
        profileName: { type: string }
        active: { type: boolean }
        hasPassword: { type: boolean }
        createdAt: { type: string, format: date-time }
    UserFilter:
      type: string
      description: '`expiring` means that a current qualification ends within 30 days.'
      enum: [expiring, expired, disabled]
    UserSummary:
      type: object
      description: >-
        The dates consider the governing health certificate and the latest training of each
        qualification type.
      required: [user]
      properties:
        user: { $ref: '#/components/schemas/User' }
        expiredOn: { type: string, format: date, description: The latest end date in the past. }
        expiresOn: { type: string, format: date, description: The next end date within 30 days. }
    UserList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/UserSummary' } }
        nextCursor: { type: string, nullable: true }
    UserDetail:
      type: object
      required:
        [
          user,
          permissions,
          today,
          lockableEnergyTypes,
          testableEnergyTypes,
          health,
          trainings,
          healthCertificates,
          locks,
        ]
      properties:
        user: { $ref: '#/components/schemas/User' }
        permissions: { $ref: '#/components/schemas/Permissions' }
        today:
          type: string
          format: date
          description: The latest current date among the sites, or in UTC if there is no site.
        lockableEnergyTypes: { $ref: '#/components/schemas/EnergyTypes' }
        testableEnergyTypes: { $ref: '#/components/schemas/EnergyTypes' }
        health: { $ref: '#/components/schemas/QualificationCheck' }
        trainings: { type: array, items: { $ref: '#/components/schemas/Training' } }
        healthCertificates:
          { type: array, items: { $ref: '#/components/schemas/HealthCertificate' } }
        locks: { type: array, items: { $ref: '#/components/schemas/UserLock' } }
    UserLock:
      type: object
      required: [id, permitId, permitNumber, pointId, pointCode, appliedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        permitId: { $ref: '#/components/schemas/Id' }
        permitNumber: { type: string }
        pointId: { $ref: '#/components/schemas/Id' }
        pointCode: { type: string }
        lockNumber: { type: string }
        appliedAt: { type: string, format: date-time }
    UserEligibility:
      type: object
      required: [userId, lockableEnergyTypes, testableEnergyTypes]
      properties:
        userId: { $ref: '#/components/schemas/Id' }
        lockableEnergyTypes: { $ref: '#/components/schemas/EnergyTypes' }
        testableEnergyTypes: { $ref: '#/components/schemas/EnergyTypes' }
    UserEligibilityList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/UserEligibility' } }
        nextCursor: { type: string, nullable: true }
    Person:
      type: object
      description: The directory entry that every signed-in user can see.
      required: [id, name, active]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        phone: { type: string }
        active: { type: boolean }

    QualificationTypeInput:
      type: object
      required: [name, energyTypes, validityDays]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        energyTypes: { $ref: '#/components/schemas/EnergyTypes' }
        validityDays: { type: integer, minimum: 1, maximum: 36500 }
    QualificationType:
      type: object
      required: [id, name, energyTypes, validityDays]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        energyTypes: { $ref: '#/components/schemas/EnergyTypes' }
        validityDays: { type: integer }
    QualificationTypeList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/QualificationType' } }
        nextCursor: { type: string, nullable: true }
    TrainingInput:
      type: object
      required: [qualificationTypeId, issuedAt]
      properties:
        qualificationTypeId: { $ref: '#/components/schemas/Id' }
        issuedAt: { type: string, format: date }
        expiresAt:
          type: string
          format: date
          description: Defaults to `issuedAt` plus the type's `validityDays`.
        documentUrl: { $ref: '#/components/schemas/MediaUrl' }
    Training:
      type: object
      required:
        [id, userId, qualificationTypeId, qualificationTypeName, energyTypes, issuedAt, expiresAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        qualificationTypeId: { $ref: '#/components/schemas/Id' }
        qualificationTypeName: { type: string }
        energyTypes: { $ref: '#/components/schemas/EnergyTypes' }
        issuedAt: { type: string, format: date }
        expiresAt: { type: string, format: date }
        documentUrl: { $ref: '#/components/schemas/MediaUrl' }
    HealthCertificateInput:
      type: object
      required: [fitForLockout, validFrom, validTo]
      properties:
        fitForLockout: { type: boolean }
        validFrom: { type: string, format: date }
        validTo: { type: string, format: date }
    HealthCertificate:
      type: object
      required: [id, userId, fitForLockout, validFrom, validTo]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        fitForLockout: { type: boolean }
        validFrom: { type: string, format: date }
        validTo: { type: string, format: date }

    ApiKeyScope:
      type: string
      enum: ['permits:read', 'permits:write']
    ApiKeyScopes:
      type: array
      description: Neither scope implies the other.
      maxItems: 2
      items: { $ref: '#/components/schemas/ApiKeyScope' }
    ApiKeyInput:
      type: object
      description: >-
        A key acts as `userId`, which `permits:write` requires, but cannot override a lock. A key
        without `userId` reads every permit.
      required: [name, scopes]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        scopes: { $ref: '#/components/schemas/ApiKeyScopes' }
        userId: { $ref: '#/components/schemas/Id' }
    ApiKey:
      type: object
      required: [id, name, prefix, scopes, createdAt, createdByName, revoked]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        prefix: { type: string, description: The start of the key., example: hasp_K7QM }
        scopes: { $ref: '#/components/schemas/ApiKeyScopes' }
        userId: { $ref: '#/components/schemas/Id' }
        userName: { type: string }
        createdAt: { type: string, format: date-time }
        createdByName: { type: string }
        lastUsedAt: { type: string, format: date-time, description: Accurate to one minute. }
        revoked: { type: boolean }
        revokedAt: { type: string, format: date-time }
    CreatedApiKey:
      allOf:
        - { $ref: '#/components/schemas/ApiKey' }
        - type: object
          required: [key]
          properties:
            key: { type: string, description: The bearer token. No other response contains it. }
    ApiKeyList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ApiKey' } }
        nextCursor: { type: string, nullable: true }

    AuditAction:
      type: string
      enum: [created, updated, deleted]
    AuditEntityType:
      type: string
      enum:
        - user
        - password
        - access_code
        - profile
        - qualification_type
        - training
        - health_certificate
        - api_key
        - location
        - equipment
        - energy_point
        - test_point
        - tree
        - floor_plan
        - panorama
    AuditField:
      type: string
      enum:
        - name
        - code
        - email
        - phone
        - profile
        - active
        - permissions
        - qualificationType
        - energyTypes
        - validityDays
        - issuedAt
        - expiresAt
        - document
        - fitForLockout
        - validFrom
        - validTo
        - scopes
        - user
        - revoked
        - location
        - locationKind
        - timeZone
        - description
        - equipment
        - energyPoint
        - energyType
        - energyMagnitude
        - device
        - method
        - normalState
        - isolatedState
        - photo
        - floorPlan
        - planPosition
        - panorama
        - panoramaPosition
        - image
        - isReviewRequired
        - testKind
        - expectedValue
        - unit
        - tolerance
        - instrument
        - tag
        - archived
        - treeStatus
        - treeVersion
        - steps
        - shutdownInstructions
        - restoreInstructions
    AuditValueType:
      description: >-
        `text` is ready to show, `boolean` is "true" or "false", `date` is an ISO date and `image` a
        MediaUrl. The others are values of the schema of that name.
      type: string
      enum:
        - text
        - boolean
        - date
        - image
        - permission
        - energy_type
        - test_kind
        - tree_status
        - api_key_scope
    AuditChange:
      type: object
      description: >-
        A single value is a list of one, and no value an empty list. Another record appears under
        the name or code that it had at the time.
      required: [field, valueType, oldValues, newValues]
      properties:
        field: { $ref: '#/components/schemas/AuditField' }
        valueType: { $ref: '#/components/schemas/AuditValueType' }
        oldValues: { type: array, items: { type: string } }
        newValues: { type: array, items: { type: string } }
    AuditEntry:
      type: object
      required: [id, at, action, entityType, entityId, label, changes]
      properties:
        id: { type: string }
        at: { type: string, format: date-time }
        userName: { type: string, description: Absent for a change made from the command line. }
        action: { $ref: '#/components/schemas/AuditAction' }
        entityType: { $ref: '#/components/schemas/AuditEntityType' }
        entityId: { $ref: '#/components/schemas/Id' }
        label:
          type: string
          description: The name or code of the record, or of the person or equipment that it belongs to.
        parentLabel:
          type: string
          description: The equipment of an energy point, or the energy point of a test point.
        changes: { type: array, items: { $ref: '#/components/schemas/AuditChange' } }
    AuditEntryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
        nextCursor: { type: string, nullable: true }

    Versioned:
      type: object
      required: [version]
      properties:
        version:
          type: integer
          description: The version that was read. A stale one gives 409 `version_conflict`.
    LocationInput:
      type: object
      description: A location without `parentId` is a site, and needs `timeZone`.
      required: [name, kind]
      properties:
        parentId: { type: string, format: uuid, nullable: true }
        name: { $ref: '#/components/schemas/Name' }
        kind: { $ref: '#/components/schemas/Name' }
        timeZone: { $ref: '#/components/schemas/ShortText' }
    LocationUpdate:
      allOf:
        [{ $ref: '#/components/schemas/LocationInput' }, { $ref: '#/components/schemas/Versioned' }]
    Location:
      type: object
      required: [id, siteId, name, kind, path, version]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        parentId: { $ref: '#/components/schemas/Id' }
        siteId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        kind: { type: string, description: 'Lower case, such as site, area, unit or room.' }
        path: { type: string, example: Riverside Mill › Utilities › Pump house }
        timeZone: { type: string, description: An IANA name. Sites only. }
        version: { type: integer }
    LocationList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Location' } }
        nextCursor: { type: string, nullable: true }
    EquipmentInput:
      type: object
      required: [locationId, code, name]
      properties:
        locationId: { $ref: '#/components/schemas/Id' }
        code: { $ref: '#/components/schemas/Code' }
        name: { $ref: '#/components/schemas/Name' }
        description: { $ref: '#/components/schemas/LongText' }
    EquipmentUpdate:
      allOf:
        [
          { $ref: '#/components/schemas/EquipmentInput' },
          { $ref: '#/components/schemas/Versioned' },
        ]
    Equipment:
      type: object
      required:
        [
          id,
          locationId,
          siteId,
          code,
          name,
          description,
          archived,
          hasTreeDraft,
          createdBy,
          version,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        locationId: { $ref: '#/components/schemas/Id' }
        siteId: { $ref: '#/components/schemas/Id' }
        code: { type: string, description: Unique in the site. }
        name: { type: string }
        description: { type: string }
        archived: { type: boolean }
        treeVersion: { type: integer, description: The published version. }
        treeStepCount: { type: integer }
        hasTreeDraft: { type: boolean }
        createdBy: { $ref: '#/components/schemas/Id' }
        version: { type: integer }
    EquipmentList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Equipment' } }
        nextCursor: { type: string, nullable: true }
    EquipmentPoints:
      type: object
      required: [energyPoints, testPoints]
      properties:
        energyPoints: { type: array, items: { $ref: '#/components/schemas/EnergyPoint' } }
        testPoints: { type: array, items: { $ref: '#/components/schemas/TestPoint' } }
    EnergyPointFields:
      type: object
      description: The three plan fields come together or not at all, as do the three panorama fields.
      required: [code, energyType, device, method]
      properties:
        code: { $ref: '#/components/schemas/Code' }
        name: { $ref: '#/components/schemas/ShortText' }
        energyType: { $ref: '#/components/schemas/EnergyType' }
        energyMagnitude: { $ref: '#/components/schemas/ShortText' }
        device: { $ref: '#/components/schemas/Name' }
        method: { $ref: '#/components/schemas/RequiredLongText' }
        normalState: { $ref: '#/components/schemas/ShortText' }
        isolatedState: { $ref: '#/components/schemas/ShortText' }
        photoUrl: { $ref: '#/components/schemas/MediaUrl' }
        planId: { $ref: '#/components/schemas/Id' }
        planX: { $ref: '#/components/schemas/Fraction' }
        planY: { $ref: '#/components/schemas/Fraction' }
        panoramaId: { $ref: '#/components/schemas/Id' }
        panoYaw: { $ref: '#/components/schemas/Yaw' }
        panoPitch: { $ref: '#/components/schemas/Pitch' }
    EnergyPointInput:
      allOf:
        - { $ref: '#/components/schemas/EnergyPointFields' }
        - type: object
          required: [equipmentId]
          properties:
            equipmentId: { $ref: '#/components/schemas/Id' }
    EnergyPointUpdate:
      allOf:
        [
          { $ref: '#/components/schemas/EnergyPointFields' },
          { $ref: '#/components/schemas/Versioned' },
        ]
    EnergyPoint:
      description: Its code is unique among the equipment's energy points.
      allOf:
        - { $ref: '#/components/schemas/EnergyPointFields' }
        - type: object
          required: [id, equipmentId, archived, createdBy, version]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            equipmentId: { $ref: '#/components/schemas/Id' }
            pano360Url: { $ref: '#/components/schemas/MediaUrl' }
            tagUid: { $ref: '#/components/schemas/TagUid' }
            tagInstalledAt: { type: string, format: date-time }
            archived: { type: boolean }
            createdBy: { $ref: '#/components/schemas/Id' }
            version: { type: integer }
    TestKind:
      type: string
      enum: [measurement, pass_fail]
    TestPointFields:
      type: object
      description: >-
        `kind` defaults to `measurement`, which needs `expectedValue`, `unit` and `tolerance`. A
        `pass_fail` test has expected value 0 and tolerance 0, and records 0 (passed) or 1 (failed).
      required: [code, method]
      properties:
        code: { $ref: '#/components/schemas/Code' }
        kind: { $ref: '#/components/schemas/TestKind' }
        method: { $ref: '#/components/schemas/RequiredLongText' }
        expectedValue: { $ref: '#/components/schemas/Reading' }
        unit: { $ref: '#/components/schemas/ShortText' }
        tolerance: { type: number, format: double, minimum: 0, maximum: 1000000000 }
        instrument: { $ref: '#/components/schemas/ShortText' }
    TestPointInput:
      allOf:
        - { $ref: '#/components/schemas/TestPointFields' }
        - type: object
          required: [energyPointId]
          properties:
            energyPointId: { $ref: '#/components/schemas/Id' }
    TestPointUpdate:
      allOf:
        [
          { $ref: '#/components/schemas/TestPointFields' },
          { $ref: '#/components/schemas/Versioned' },
        ]
    TestPoint:
      type: object
      required:
        [
          id,
          energyPointId,
          code,
          kind,
          method,
          expectedValue,
          unit,
          tolerance,
          instrument,
          archived,
          createdBy,
          version,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        energyPointId: { $ref: '#/components/schemas/Id' }
        code: { type: string, description: Unique among the equipment's test points. }
        kind: { $ref: '#/components/schemas/TestKind' }
        method: { type: string }
        expectedValue: { type: number, format: double }
        unit: { type: string }
        tolerance: { type: number, format: double }
        instrument: { type: string }
        tagUid: { $ref: '#/components/schemas/TagUid' }
        tagInstalledAt: { type: string, format: date-time }
        archived: { type: boolean }
        createdBy: { $ref: '#/components/schemas/Id' }
        version: { type: integer }
    PointRecord:
      type: object
      description: Exactly one of the two properties is present.
      properties:
        energyPoint: { $ref: '#/components/schemas/EnergyPoint' }
        testPoint: { $ref: '#/components/schemas/TestPoint' }
    TagInput:
      type: object
      required: [tagUid]
      properties:
        tagUid: { $ref: '#/components/schemas/TagUid' }
    PlanPosition:
      type: object
      description: Fractions of the image's width and height, from its top left corner.
      required: [planId, planX, planY]
      properties:
        planId: { $ref: '#/components/schemas/Id' }
        planX: { $ref: '#/components/schemas/Fraction' }
        planY: { $ref: '#/components/schemas/Fraction' }
    FloorPlanFields:
      type: object
      description: '`imageUrl` refers to an upload of kind `plan`.'
      required: [name, imageUrl]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        imageUrl: { $ref: '#/components/schemas/MediaUrl' }
    FloorPlanInput:
      allOf:
        - $ref: '#/components/schemas/FloorPlanFields'
        - type: object
          required: [locationId]
          properties:
            locationId: { $ref: '#/components/schemas/Id' }
    FloorPlanUpdate:
      allOf:
        - $ref: '#/components/schemas/FloorPlanFields'
        - $ref: '#/components/schemas/Versioned'
    FloorPlan:
      type: object
      required: [id, locationId, name, imageUrl, widthPx, heightPx, isReviewRequired, version]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        locationId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        imageUrl: { $ref: '#/components/schemas/MediaUrl' }
        widthPx: { type: integer }
        heightPx: { type: integer }
        isReviewRequired:
          type: boolean
          description: The image was replaced, and nobody has confirmed the positions since.
        version: { type: integer }
    Panorama:
      type: object
      required: [id, locationId, name, imageUrl, version]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        locationId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        imageUrl: { $ref: '#/components/schemas/MediaUrl' }
        version: { type: integer }
    PanoramaInput:
      type: object
      required: [locationId, name, imageUrl]
      properties:
        locationId: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        imageUrl: { $ref: '#/components/schemas/MediaUrl' }
    PanoramaUpdate:
      type: object
      required: [name, version]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        version: { type: integer }
    Hotspot:
      type: object
      description: >-
        Angles are degrees from the centre of the equirectangular image. `panoYaw` is positive to
        the right, and `panoPitch` upwards.
      required: [panoramaId, panoYaw, panoPitch]
      properties:
        panoramaId: { $ref: '#/components/schemas/Id' }
        panoYaw: { $ref: '#/components/schemas/Yaw' }
        panoPitch: { $ref: '#/components/schemas/Pitch' }

    StepKind:
      type: string
      enum: [lock, test]
    TreeStep:
      type: object
      description: >-
        The client chooses `id`, which is unique in the tree. Steps run depth first, siblings by
        `order`.
      required: [id, order, kind, pointId]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        parentStepId: { type: string, format: uuid, nullable: true }
        order: { type: integer, minimum: 0, maximum: 1000000 }
        kind: { $ref: '#/components/schemas/StepKind' }
        pointId: { $ref: '#/components/schemas/Id' }
        instruction: { $ref: '#/components/schemas/LongText' }
    TreeInput:
      type: object
      required: [steps]
      properties:
        steps: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/TreeStep' } }
        shutdownInstructions: { $ref: '#/components/schemas/LongText' }
        restoreInstructions: { $ref: '#/components/schemas/LongText' }
        revision:
          type: integer
          description: The revision that was read. A stale one gives 409 `version_conflict`.
    TreeErrorCode:
      type: string
      enum:
        [lock_missing, test_missing, test_misplaced, duplicate_point, archived_point, unknown_point]
    TreeValidationError:
      type: object
      required: [code, reason]
      properties:
        stepId: { $ref: '#/components/schemas/Id' }
        code: { $ref: '#/components/schemas/TreeErrorCode' }
        reason: { type: string, example: Move under Lock V-101A }
    TreeValidation:
      type: object
      required: [validationErrors]
      properties:
        validationErrors:
          { type: array, items: { $ref: '#/components/schemas/TreeValidationError' } }
    TreeStatus:
      type: string
      enum: [draft, published, retired]
    LotoTree:
      type: object
      required:
        [
          id,
          equipmentId,
          version,
          revision,
          status,
          steps,
          shutdownInstructions,
          restoreInstructions,
          validationErrors,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        equipmentId: { $ref: '#/components/schemas/Id' }
        version:
          { type: integer, description: 'For a draft, the version that publishing gives it.' }
        revision: { type: integer, description: As in TreeOverview. }
        status: { $ref: '#/components/schemas/TreeStatus' }
        steps:
          {
            type: array,
            description: In depth-first order.,
            items: { $ref: '#/components/schemas/TreeStep' },
          }
        shutdownInstructions: { type: string }
        restoreInstructions: { type: string }
        validationErrors:
          { type: array, items: { $ref: '#/components/schemas/TreeValidationError' } }
    TreeVersionSummary:
      type: object
      required: [id, version, status, stepCount, publishedAt, publishedByName]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        version: { type: integer }
        status: { $ref: '#/components/schemas/TreeStatus' }
        stepCount: { type: integer }
        publishedAt: { type: string, format: date-time }
        publishedByName: { type: string }
    TreeOverview:
      type: object
      required: [revision, versions]
      properties:
        revision:
          type: integer
          description: Counts the saves, discards and publications of the equipment's trees, from 0.
        draft: { $ref: '#/components/schemas/LotoTree' }
        published: { $ref: '#/components/schemas/LotoTree' }
        versions:
          {
            type: array,
            description: Newest first.,
            items: { $ref: '#/components/schemas/TreeVersionSummary' },
          }

    PermitState:
      type: string
      enum: [draft, isolating, ready, in_progress, restoring, closed, cancelled]
    PointState:
      type: string
      enum: [pending, locked, tested, failed, removed]
    MarkerState:
      type: string
      enum: [unlocked, locked, tested, failed]
    PermitInput:
      type: object
      required: [title, equipmentId, plannedStart, plannedEnd, assignedUserIds]
      properties:
        title: { $ref: '#/components/schemas/Name' }
        description: { $ref: '#/components/schemas/LongText' }
        equipmentId: { $ref: '#/components/schemas/Id' }
        plannedStart: { type: string, format: date-time }
        plannedEnd: { type: string, format: date-time }
        assignedUserIds: { $ref: '#/components/schemas/AssignedUserIds' }
    PermitUpdate:
      allOf:
        [{ $ref: '#/components/schemas/PermitInput' }, { $ref: '#/components/schemas/Versioned' }]
    AssigneesInput:
      type: object
      required: [assignedUserIds]
      properties:
        assignedUserIds: { $ref: '#/components/schemas/AssignedUserIds' }
    ExtensionInput:
      type: object
      required: [plannedEnd]
      properties:
        plannedEnd: { type: string, format: date-time }
    StartInput:
      type: object
      properties:
        isCrewContacted: { type: boolean }
    EndWorkInput:
      type: object
      required: [isAreaClear]
      properties:
        isAreaClear: { type: boolean }
    StartBlockerCode:
      type: string
      enum: [point_not_locked, test_pending, test_failed, scan_required]
    StartBlocker:
      type: object
      required: [code, pointCount]
      properties:
        code: { $ref: '#/components/schemas/StartBlockerCode' }
        pointCount: { type: integer }
    MarkerCounts:
      type: object
      description: The permit's energy points by `markerState`.
      required: [unlocked, locked, tested, failed]
      properties:
        unlocked: { type: integer }
        locked: { type: integer }
        tested: { type: integer }
        failed: { type: integer }
    Permit:
      type: object
      required:
        [
          id,
          number,
          title,
          description,
          equipmentId,
          equipmentCode,
          equipmentName,
          siteId,
          treeVersion,
          state,
          stateChangedAt,
          isOpen,
          plannedStart,
          plannedEnd,
          issuerId,
          assignedUserIds,
          shutdownInstructions,
          restoreInstructions,
          startBlockers,
          markerCounts,
          lockCount,
          version,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        number: { type: string, example: WP-2027-0142 }
        title: { type: string }
        description: { type: string }
        equipmentId: { $ref: '#/components/schemas/Id' }
        equipmentCode: { type: string }
        equipmentName: { type: string }
        siteId: { $ref: '#/components/schemas/Id' }
        treeVersion: { type: integer }
        state: { $ref: '#/components/schemas/PermitState' }
        stateChangedAt: { type: string, format: date-time }
        isOpen: { type: boolean, description: 'Active, restoring, or with a lock still listed.' }
        plannedStart: { type: string, format: date-time }
        plannedEnd: { type: string, format: date-time }
        issuerId: { $ref: '#/components/schemas/Id' }
        assignedUserIds: { $ref: '#/components/schemas/AssignedUserIds' }
        shutdownInstructions: { type: string }
        restoreInstructions: { type: string }
        startBlockers: { type: array, items: { $ref: '#/components/schemas/StartBlocker' } }
        stopWorkReason:
          { type: string, description: Text for users. Work must stop while it is set. }
        workStoppedAt:
          { type: string, format: date-time, description: The time of the last failure during work. }
        startedById:
          description: The issuer who last started or resumed the work.
          allOf: [{ $ref: '#/components/schemas/Id' }]
        markerCounts: { $ref: '#/components/schemas/MarkerCounts' }
        lockCount: { type: integer, description: 'Locks not yet removed, rejected ones included.' }
        version: { type: integer }
    PermitList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Permit' } }
        nextCursor: { type: string, nullable: true }
    PermitLock:
      type: object
      required: [id, ownerId, ownerName, appliedAt, isConfirmed, isRejected]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        ownerId: { $ref: '#/components/schemas/Id' }
        ownerName: { type: string }
        lockNumber: { type: string }
        appliedAt: { type: string, format: date-time }
        isConfirmed: { type: boolean }
        isRejected:
          type: boolean
          description: The padlock may be on the device, but it does not count as a lock.
    PermitTest:
      type: object
      required: [kind, expectedValue, tolerance, minValue, maxValue, unit, instrument]
      properties:
        kind: { $ref: '#/components/schemas/TestKind' }
        expectedValue: { type: number, format: double }
        tolerance: { type: number, format: double }
        minValue: { type: number, format: double }
        maxValue: { type: number, format: double }
        unit: { type: string }
        instrument: { type: string }
    PermitPoint:
      type: object
      description: >-
        One step of a permit. The descriptive fields are copied from the catalogue when the draft is
        saved and at release.
      required:
        [
          id,
          permitId,
          pointId,
          energyPointId,
          kind,
          stepIndex,
          code,
          energyType,
          method,
          isScanRequired,
          state,
          isConfirmed,
          version,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        permitId: { $ref: '#/components/schemas/Id' }
        pointId: { $ref: '#/components/schemas/Id' }
        energyPointId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/StepKind' }
        stepIndex: { type: integer, description: From 0. }
        code: { type: string }
        energyType: { $ref: '#/components/schemas/EnergyType' }
        method: { type: string }
        instruction: { type: string }
        name: { type: string, description: "Lock rows. The point's name, or else its device." }
        energyMagnitude: { type: string, description: Lock rows. }
        normalState: { type: string, description: Lock rows. }
        isolatedState: { type: string, description: Lock rows. }
        photoUrl: { $ref: '#/components/schemas/MediaUrl' }
        test: { $ref: '#/components/schemas/PermitTest' }
        isScanRequired:
          type: boolean
          description: A tag identified this point at release; for a test, its own or its energy point's.
        state: { $ref: '#/components/schemas/PointState' }
        isConfirmed:
          type: boolean
          description: False while something recorded here by manual selection awaits confirmation.
        actorId: { $ref: '#/components/schemas/Id' }
        actorName: { type: string }
        at: { type: string, format: date-time }
        measuredValue: { type: number, format: double }
        lockNumber: { type: string }
        markerState: { $ref: '#/components/schemas/MarkerState' }
        locks:
          type: array
          description: Lock rows. The locks not yet removed, oldest first.
          items: { $ref: '#/components/schemas/PermitLock' }
        version: { type: integer, description: The permit's version when this row last changed. }
    PermitPointList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PermitPoint' } }
        nextCursor: { type: string, nullable: true }
    PermitSnapshot:
      type: object
      required: [permit, points]
      properties:
        permit: { $ref: '#/components/schemas/Permit' }
        points: { type: array, items: { $ref: '#/components/schemas/PermitPoint' } }
    PermitSnapshotList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PermitSnapshot' } }
        nextCursor: { type: string, nullable: true }

    ActionType:
      type: string
      enum: [lock, test, remove, confirm_point, start]
    Action:
      type: object
      description: >-
        `pointId` is required for every type but `start`. `remove` without `lockId` removes the
        caller's own lock at the point. `confirm_point` on an energy point also covers its test
        points that have no tag of their own. `isRecordedOffline` requires `actionId`,
        `basePermitVersion` and `expectedPermitState`.
      required: [type, deviceTime]
      properties:
        type: { $ref: '#/components/schemas/ActionType' }
        pointId: { $ref: '#/components/schemas/Id' }
        deviceTime: { type: string, format: date-time }
        actionId: { $ref: '#/components/schemas/Id' }
        tagUid: { $ref: '#/components/schemas/TagUid' }
        lockNumber: { type: string, maxLength: 40, pattern: '^[^\x00]*$' }
        measuredValue:
          {
            type: number,
            format: double,
            nullable: true,
            minimum: -1000000000,
            maximum: 1000000000,
          }
        lockId: { $ref: '#/components/schemas/Id' }
        overrideReason: { $ref: '#/components/schemas/LongText' }
        confirmationReason: { $ref: '#/components/schemas/LongText' }
        basePermitVersion: { type: integer, minimum: 0, maximum: 2147483647 }
        expectedPermitState: { $ref: '#/components/schemas/PermitState' }
        isRecordedOffline: { type: boolean }
    ActionResult:
      type: object
      required: [permit, points]
      properties:
        permit: { $ref: '#/components/schemas/Permit' }
        points:
          type: array
          description: The changed rows. A replayed `actionId` returns their current state.
          items: { $ref: '#/components/schemas/PermitPoint' }
        otherPermitNumbers:
          type: array
          description: After a removal, the other open permits with locks on this point or equipment.
          items: { type: string }
    PermitEventType:
      type: string
      enum:
        - created
        - updated
        - released
        - reassigned
        - extended
        - lock_applied
        - lock_rejected
        - lock_removed
        - lock_overridden
        - test_passed
        - test_failed
        - point_confirmed
        - became_ready
        - returned_to_isolating
        - withdrawn
        - started
        - work_stopped
        - resumed
        - work_ended
        - closed
        - cancelled
    PermitEventPayload:
      type: object
      properties:
        pointId: { $ref: '#/components/schemas/Id' }
        pointCode: { type: string }
        lockNumber: { type: string }
        lockOwnerName: { type: string }
        testKind: { $ref: '#/components/schemas/TestKind' }
        measuredValue: { type: number, format: double }
        unit: { type: string }
        reason: { type: string, description: 'Of an override, confirmation, refusal or stop.' }
        isScanned: { type: boolean }
        isRecordedOffline: { type: boolean }
        isCrewContacted: { type: boolean }
        isAreaClear: { type: boolean }
        sourcePermitNumber:
          { type: string, description: The other permit in which the test failed. }
        otherPermitNumbers: { type: array, items: { type: string } }
        addedUserNames: { type: array, items: { type: string } }
        removedUserNames: { type: array, items: { type: string } }
        plannedEnd: { type: string, format: date-time }
    PermitEvent:
      type: object
      required: [id, permitId, userId, userName, type, payload, at]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        permitId: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        userName: { type: string }
        apiKeyName: { type: string }
        actionId: { $ref: '#/components/schemas/Id' }
        deviceId: { type: string }
        type: { $ref: '#/components/schemas/PermitEventType' }
        payload: { $ref: '#/components/schemas/PermitEventPayload' }
        at: { type: string, format: date-time }
        deviceTime: { type: string, format: date-time }
    PermitEventList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PermitEvent' } }
        nextCursor: { type: string, nullable: true }

    EntityType:
      type: string
      enum: [location, equipment, energy_point, test_point, floor_plan, panorama, person]
    Deletion:
      type: object
      required: [entityType, id]
      properties:
        entityType: { $ref: '#/components/schemas/EntityType' }
        id: { $ref: '#/components/schemas/Id' }
    PermitVersion:
      type: object
      required: [id, version]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        version: { type: integer }
    Changes:
      type: object
      required:
        [
          cursor,
          hasMore,
          isReset,
          serverTime,
          locations,
          equipment,
          energyPoints,
          testPoints,
          floorPlans,
          panoramas,
          people,
          deletions,
        ]
      properties:
        cursor: { type: string }
        hasMore: { type: boolean }
        isReset:
          type: boolean
          description: >-
            `since` belongs to another database epoch or is unreadable, so this page begins a full
            download. After the last page, replace the cache whatever its versions.
        serverTime: { type: string, format: date-time }
        locations: { type: array, items: { $ref: '#/components/schemas/Location' } }
        equipment: { type: array, items: { $ref: '#/components/schemas/Equipment' } }
        energyPoints: { type: array, items: { $ref: '#/components/schemas/EnergyPoint' } }
        testPoints: { type: array, items: { $ref: '#/components/schemas/TestPoint' } }
        floorPlans: { type: array, items: { $ref: '#/components/schemas/FloorPlan' } }
        panoramas: { type: array, items: { $ref: '#/components/schemas/Panorama' } }
        people: { type: array, items: { $ref: '#/components/schemas/Person' } }
        deletions: { type: array, items: { $ref: '#/components/schemas/Deletion' } }
        permits:
          type: array
          description: >-
            Every open or draft permit that the caller can read. Like `account`, it comes on the
            last page, and only if it changed.
          items: { $ref: '#/components/schemas/PermitVersion' }
        account: { $ref: '#/components/schemas/Account' }

    JoinResult:
      type: object
      required: [isJoined]
      properties:
        isJoined: { type: boolean }
        code: { $ref: '#/components/schemas/ErrorCode' }
    PointStateEvent:
      type: object
      description: >-
        One event per changed energy point, sent before the `permit:state` of the same change.
        `pointId`, `state`, `actorId` and `at` describe the row that changed last.
      required: [permitId, pointId, state, version, energyPointId, markerState, points]
      properties:
        permitId: { $ref: '#/components/schemas/Id' }
        pointId: { $ref: '#/components/schemas/Id' }
        state: { $ref: '#/components/schemas/PointState' }
        actorId: { $ref: '#/components/schemas/Id' }
        at: { type: string, format: date-time }
        version: { type: integer }
        energyPointId: { $ref: '#/components/schemas/Id' }
        markerState: { $ref: '#/components/schemas/MarkerState' }
        points:
          type: array
          description: The changed rows of this energy point.
          items: { $ref: '#/components/schemas/PermitPoint' }
