import { BarChart, HeatmapChart, LineChart } from 'echarts/charts'
import { GridComponent, TooltipComponent, VisualMapContinuousComponent } from 'echarts/components'
import { init, use as register, type EChartsCoreOption, type EChartsType } from 'echarts/core'
import { useEffect, useRef, type RefObject } from 'react'

register([BarChart, LineChart, HeatmapChart, GridComponent, TooltipComponent, VisualMapContinuousComponent])

export interface ChartSurfaceProps {
  option: EChartsCoreOption
  width: number
  height: number
}

/** Keeps an echarts drawing in step with its props, on whichever element takes the returned ref. */
export function useChartEngine<Host extends HTMLElement>({
  option,
  width,
  height,
}: ChartSurfaceProps): RefObject<Host | null> {
  const host = useRef<Host>(null)
  const chart = useRef<EChartsType>(null)

  useEffect(() => {
    const drawing = init(host.current, null, { renderer: 'svg', width, height })
    chart.current = drawing
    return () => drawing.dispose()
  }, [width, height])

  useEffect(() => {
    chart.current?.setOption(option, { notMerge: true })
  }, [option, width, height])

  return host
}
