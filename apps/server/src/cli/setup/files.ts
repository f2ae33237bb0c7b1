export const USER = 'gym'
export const SERVICE = 'gym-attendance'
export const HOME = '/var/lib/gym-attendance'
export const BACKUPS = '/var/backups/gym-attendance'
export const PROGRAM = '/usr/local/bin/gym-attendance'
export const SETTINGS_FILE = '/etc/gym-attendance.env'
export const CADDYFILE = '/etc/caddy/Caddyfile'

/** Text for the end of a file, which is all that setup ever writes. `mode` is for a file that is new. */
export interface Addition {
  path: string
  mode: number
  text: string
}

export const addressSettings = (host: string): Record<string, string> => ({
  GYM_PUBLIC_URL: `https://${host}`,
  GYM_BEHIND_TLS_PROXY: 'true',
})

export const STORAGE_SETTINGS = {
  GYM_DATA_DIR: `${HOME}/data`,
  GYM_KEY_FILE: `${HOME}/master.key`,
  GYM_BACKUP_DIR: BACKUPS,
}

export const settingLines = (settings: Record<string, string>): Addition => ({
  path: SETTINGS_FILE,
  mode: 0o600,
  text: Object.entries(settings)
    .map(([name, value]) => `${name}='${value}'\n`)
    .join(''),
})

export const caddySite = (host: string, upstream: string): Addition => ({
  path: CADDYFILE,
  mode: 0o644,
  text: `${host} {\n\treverse_proxy ${upstream}\n}\n`,
})

export const GYMCTL: Addition = {
  path: '/usr/local/sbin/gymctl',
  mode: 0o700,
  text: `#!/bin/sh
set -a
. ${SETTINGS_FILE}
exec runuser -u ${USER} -- gym-attendance "$@"
`,
}

export const UNIT: Addition = {
  path: `/etc/systemd/system/${SERVICE}.service`,
  mode: 0o644,
  text: `[Unit]
Description=Gym Attendance
After=network.target postgresql.service

[Service]
User=${USER}
EnvironmentFile=${SETTINGS_FILE}
ExecStart=${PROGRAM} serve
Restart=on-failure
RestartSec=5
NoNewPrivileges=true
PrivateTmp=true
ProtectHome=true
ProtectSystem=strict
ReadWritePaths=${HOME} ${BACKUPS}

[Install]
WantedBy=multi-user.target
`,
}
