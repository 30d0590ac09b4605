-- A trigram index needs three characters. These indexes serve searches for one or two.

-- Returns every substring of one or two characters, in lower case. COST makes the planner prefer
-- the indexes to calling the function for many rows.
CREATE FUNCTION list_short_substrings(source text) RETURNS text[]
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE COST 500 AS $$
    SELECT string_to_array(lower_source, NULL) || ARRAY(
        SELECT substr(lower_source, start_index, 2)
        FROM generate_series(1, char_length(lower_source) - 1) AS start_index
    )
    FROM lower(source) AS lower_source
$$;

CREATE INDEX audit_log_short_search_idx ON audit_log USING gin (list_short_substrings(label));
CREATE INDEX permits_short_search_idx ON permits
USING gin (list_short_substrings(number || ' ' || title || ' ' || equipment_code || ' ' || equipment_name));
