#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL server on loopback.
set -euo pipefail

bin=$(find /usr/lib/postgresql -maxdepth 2 -name bin | sort -V | tail -n 1)
data=$(mktemp -d)
port=$(node -e 'const s = net.createServer().listen(0, () => { console.log(String(s.address().port)); s.close(); })')

# PostgreSQL refuses to run as root.
owner=()
if [ "$(id -u)" = 0 ]; then
  chown postgres "$data"
  owner=(runuser -u postgres --)
fi
as_owner() { (cd "$data" && "${owner[@]}" "$@" >/dev/null); }

trap 'as_owner "$bin/pg_ctl" -D db -m immediate stop; rm -rf "$data"' EXIT
as_owner "$bin/initdb" -D db -U postgres -A trust -E UTF8 --locale=C.UTF-8 --no-sync
as_owner "$bin/pg_ctl" -D db -l log -w start -o "-h 127.0.0.1 -p $port -k $data -c max_connections=300"

TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" "$@"
