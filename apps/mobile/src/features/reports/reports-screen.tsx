import { useState } from 'react'
import { Screen } from '../../ui/screen'
import { Segmented } from '../../ui/segmented'
import { ConflictsReport } from './conflicts-report'
import { HoursReport } from './hours-report'

const REPORTS = [
  { value: 'hours', label: 'Hours' },
  { value: 'conflicts', label: 'Conflicts' },
]

export function ReportsScreen() {
  const [report, setReport] = useState('hours')
  return (
    <Screen title="Reports">
      <Segmented label="Report" options={REPORTS} value={report} onChange={setReport} />
      {report === 'hours' ? <HoursReport /> : <ConflictsReport />}
    </Screen>
  )
}
