// The only path to react-native-gifted-charts. Import it dynamically: one entry keeps the library in a chunk of
// its own, where two would move it into the common chunk of the first load.

export { PairedBarPlot } from '@/components/ui/charts/PairedBarPlot';
export { TrendPlot } from '@/components/ui/charts/TrendPlot';
