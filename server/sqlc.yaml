version: '2'
sql:
  - engine: postgresql
    schema: migrations
    queries: internal/store/queries
    gen:
      go:
        package: store
        out: internal/store
        sql_package: pgx/v5
        emit_empty_slices: true
        emit_pointers_for_null_types: true
        initialisms: [api, id, uid, url]
        overrides:
          - db_type: uuid
            go_type: github.com/google/uuid.UUID
          - db_type: uuid
            nullable: true
            go_type: { import: github.com/google/uuid, type: UUID, pointer: true }
          - db_type: timestamptz
            go_type: time.Time
          - db_type: timestamptz
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          - db_type: date
            go_type: time.Time
          - db_type: date
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          - db_type: pg_catalog.numeric
            go_type: github.com/shopspring/decimal.Decimal
          - db_type: pg_catalog.numeric
            nullable: true
            go_type: { import: github.com/shopspring/decimal, type: Decimal, pointer: true }
          - db_type: jsonb
            go_type: encoding/json.RawMessage
          - db_type: jsonb
            nullable: true
            go_type: encoding/json.RawMessage

          # Users
          - column: profiles.permissions
            go_type: hasp/server/api.Permissions
          - column: user_accounts.permissions
            go_type: hasp/server/api.Permissions
          - column: qualification_types.energy_types
            go_type: hasp/server/api.EnergyTypes
          - { column: api_keys.scopes, go_type: hasp/server/api.APIKeyScopes }
          - { column: api_key_details.scopes, go_type: hasp/server/api.APIKeyScopes }

          # Permits
          - { column: permit_counters.year, go_type: int }
          - { column: permits.version, go_type: int }
          - { column: permits.lock_count, go_type: int }
          - { column: permits.state, go_type: hasp/server/internal/isolation.PermitState }
          - { column: permits.marker_counts, go_type: hasp/server/api.MarkerCounts }
          - column: permits.start_blockers
            go_type: { import: hasp/server/api, type: StartBlocker, slice: true }
          - { column: permit_points.version, go_type: int }
          - { column: permit_points.acted_version, go_type: int }
          - { column: permit_points.step_index, go_type: int }
          - { column: permit_points.kind, go_type: hasp/server/api.StepKind }
          - { column: permit_points.state, go_type: hasp/server/internal/isolation.PointState }
          - column: permit_points.invalidations
            go_type: { import: hasp/server/internal/isolation, type: Origin, slice: true }
          - { column: permit_locks.applied_version, go_type: int }
          - { column: permit_events.type, go_type: hasp/server/api.PermitEventType }
          - { column: permit_events.payload, go_type: hasp/server/api.PermitEventPayload }
          - { column: action_outcomes.previous_version, go_type: int }
          - column: action_outcomes.refusal_code
            go_type: hasp/server/internal/isolation.RefusalCode
