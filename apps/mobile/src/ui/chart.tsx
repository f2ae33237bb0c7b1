import { lazy, Suspense, useMemo, useState } from 'react'
import { View } from 'react-native'
import { chartOption, describeChart, type ChartData } from './chart-option'
import { useTheme } from './theme'

// echarts is the app's largest library, so it loads when the first chart is drawn.
const ChartSurface = lazy(async () => ({ default: (await import('../platform/chart')).ChartSurface }))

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
  return (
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
          <Suspense>
            <ChartSurface option={option} width={width} height={height} />
          </Suspense>
        </View>
      )}
    </View>
  )
}
