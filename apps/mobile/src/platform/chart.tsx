import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/svgChart'
import { use as register } from 'echarts/core'
import { useChartEngine, type ChartSurfaceProps } from './chart-engine'

register(SVGRenderer)

export function ChartSurface(props: ChartSurfaceProps) {
  return <SvgChart ref={useChartEngine(props)} />
}
