import { useQuery } from '@tanstack/react-query'
import { useMemo, useState } from 'react'
import { View } from 'react-native'
import { codeQuery } from '../state/code'
import { chartOption, describeChart, type ChartData } from './chart-option'
import { QueryState } from './query-state'
import { useTheme } from './theme'

// echarts is the app's largest library, so it loads when the first chart is drawn.
const CHARTS = codeQuery('charts', () => import('../platform/chart'))

interface ChartProps {
  /** What the chart shows, such as "Check-ins by day". */
  label: string
  data: ChartData
  height?: number
}

export function Chart({ label, data, height = 240 }: ChartProps) {
  const { colors } = useTheme()
  const [width, setWidth] = useState(0)
  const option = useMemo(() => chartOption(data, colors), [data, colors])
  const charts = useQuery(CHARTS)
  return (
    <View style={{ minHeight: height, justifyContent: 'center' }}>
      <QueryState query={charts}>
        {({ ChartSurface }) => (
          <View
            accessible
            role="img"
            aria-label={`${label}. ${describeChart(data)}`}
            onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width))}
            style={{ height }}
          >
            {width > 0 && (
              // Out of the flow, so that the drawing's old width cannot hold its container open.
              <View style={{ position: 'absolute' }}>
                <ChartSurface option={option} width={width} height={height} />
              </View>
            )}
          </View>
        )}
      </QueryState>
    </View>
  )
}
