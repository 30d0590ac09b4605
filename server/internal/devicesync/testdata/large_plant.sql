-- Adds 5,000 equipment items, 25,000 tagged energy points and 25,000 test points to the only site.
INSERT INTO equipment (location_id, site_id, code, name, description, created_by)
SELECT site.id, site.id, 'P-' || number, 'Process pump ' || number, 'Duty pump for the cooling loop', users.id
FROM locations site, users, generate_series(1, 5000) number;

INSERT INTO energy_points (
    equipment_id, created_by, code, name, energy_type, energy_magnitude, device, method,
    normal_state, isolated_state, photo_url, tag_uid, tag_installed_at
)
SELECT
    id, created_by, code || '-Q' || number, 'Motor isolator', 'electrical', '400 V', 'Rotary isolator',
    'Turn the handle to OFF, then fit a hasp and padlock', 'On', 'Off', '/media/' || gen_random_uuid(),
    upper(left(md5(code || ':' || number), 14)), now()
FROM equipment, generate_series(1, 5) number;

INSERT INTO test_points (
    energy_point_id, equipment_id, created_by, code, kind, method, expected_value, unit, tolerance, instrument
)
SELECT
    id, equipment_id, created_by, code || '-T', 'measurement', 'Measure each phase to earth at the terminals',
    0, 'V', 0.5, 'Two-pole voltage tester'
FROM energy_points;

ANALYZE;
