import { use as register } from 'echarts/core'
import { SVGRenderer } from 'echarts/renderers'
import { useChartEngine, type ChartSurfaceProps } from './chart-engine'

register(SVGRenderer)

export function ChartSurface(props: ChartSurfaceProps) {
  return <div ref={useChartEngine<HTMLDivElement>(props)} />
}
