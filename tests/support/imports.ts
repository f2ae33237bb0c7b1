import assert from 'node:assert/strict'

/** The import routes of a `testGym`, as its owner calls them. */
export function importer(server, gym) {
  async function send(path, file, query) {
    const response = await fetch(`${server.url}${gym.path}${path}?${new URLSearchParams(query)}`, {
      method: 'POST',
      headers: { authorization: `Bearer ${gym.owner.tokens.accessToken}` },
      body: file,
    })
    return { status: response.status, ...(await response.json()) }
  }
  const preview = (file, answers = {}) => send('/import/preview', file, { answers: JSON.stringify(answers) })
  const confirm = (file, plan, answers = {}) =>
    send('/import', file, { answers: JSON.stringify(answers), plan })
  return {
    preview,
    confirm,
    /** Previews and confirms, and gives the preview. */
    async run(file, answers) {
      const shown = await preview(file, answers)
      const { status, error } = await confirm(file, shown.plan, answers)
      assert.equal(status, 200, JSON.stringify(shown.error ?? shown.questions ?? error))
      return shown
    },
    people: async () => (await gym.pull()).people.filter(({ id }) => id !== gym.owner.id),
  }
}

/** The keys of the questions that a preview waits for. */
export const open = ({ questions }) => questions.filter(({ answer }) => answer === null).map(({ key }) => key)

export const pick = (people, ...fields) => people.map((person) => fields.map((field) => person[field])).sort()
