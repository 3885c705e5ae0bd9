-- Serialized values that are always read whole: the road graph and the OpenStreetMap features.
CREATE TABLE blobs (
    id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    name text NOT NULL UNIQUE,
    format_version integer NOT NULL
);

-- A bytea value holds at most 1 GB.
CREATE TABLE blob_chunks (
    blob_id integer NOT NULL REFERENCES blobs ON DELETE CASCADE,
    chunk_index integer NOT NULL,
    bytes bytea NOT NULL,
    PRIMARY KEY (blob_id, chunk_index)
);
ALTER TABLE blob_chunks ALTER bytes SET STORAGE EXTERNAL;

CREATE TYPE place_source AS ENUM ('geonames', 'osm');

CREATE TYPE place_kind AS ENUM (
    'city', 'town', 'street', 'park', 'sight', 'campsite', 'hotel', 'fuel', 'rest_area',
    'airport', 'pass', 'coordinates'
);

-- A batch is one partition of places and one of place_keys. An import attaches a new batch and
-- drops the previous one, which is faster than DELETE and leaves no dead rows.
CREATE TABLE place_batches (
    id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    source place_source NOT NULL,
    place_count integer NOT NULL
);

CREATE TABLE places (
    batch_id integer NOT NULL,
    -- Positive for GeoNames, negative for OpenStreetMap. Not stable across imports.
    id integer NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    kind place_kind NOT NULL,
    name text NOT NULL,
    region text NOT NULL,
    time_zone text NOT NULL,
    is_district boolean NOT NULL,
    -- The remaining columns let import-osm relate its features to the GeoNames towns.
    cell integer NOT NULL,
    population integer NOT NULL,
    country_code text NOT NULL,
    state_code text NOT NULL,
    state_name text NOT NULL,
    qualifier text NOT NULL,
    -- Tab-separated.
    alternate_names text NOT NULL
) PARTITION BY LIST (batch_id);

CREATE INDEX ON places (id);
CREATE INDEX ON places USING gist (point(lon, lat))
    WHERE kind IN ('city', 'town') AND NOT is_district;

-- One row for each normalized name, alternate name and run of trailing words of a place.
CREATE TABLE place_keys (
    batch_id integer NOT NULL,
    place_id integer NOT NULL,
    lat real NOT NULL,
    lon real NOT NULL,
    cell integer NOT NULL,
    weight real NOT NULL,
    -- False for a key that only matches when it is typed in full, such as a nickname.
    matches_prefix boolean NOT NULL,
    key text COLLATE "C" NOT NULL,
    -- The words of the place's town, state and country, with a space before and after each.
    context text COLLATE "C" NOT NULL,
    -- The words of other towns that an address might name, in the same form.
    nearby_context text COLLATE "C" NOT NULL
) PARTITION BY LIST (batch_id);

CREATE INDEX ON place_keys (key);
CREATE INDEX ON place_keys (key) WHERE matches_prefix AND weight >= 4;
CREATE INDEX ON place_keys (key) WHERE matches_prefix AND weight >= 5.5;
CREATE INDEX ON place_keys (cell, key) WHERE matches_prefix;

-- Turns 'new y' into {'% new%', '% y%'}: the LIKE patterns that find those beginnings of words in
-- a context. Normalized words contain no wildcard characters.
CREATE FUNCTION to_word_patterns(words text) RETURNS text[] LANGUAGE sql IMMUTABLE AS $$
    SELECT string_to_array('% ' || replace(words, ' ', '%,% ') || '%', ',')
$$;
