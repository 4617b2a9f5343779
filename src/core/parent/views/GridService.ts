import { proxy } from 'valtio/vanilla';
import { GRID_SIZES, type GridLayout, type GridSize } from '../../models/gridLayout';
import { DisposableGroup } from '../../runtime/DisposableGroup';
import type { Storage } from '../../storage/openStorage';
import { SINGLETON_ID } from '../../storage/tables';
import type { CameraRegistry } from '../cameras/CameraRegistry';
import type { MonitoringService } from '../MonitoringService';

const LARGEST_GRID_SIZE = 9;

interface Dependencies {
  storage: Storage;
  cameras: CameraRegistry;
  monitoring: MonitoringService;
}

/** The Monitor Grid's layout. Until the user changes it, it shows the paired cameras in their order. */
export class GridService {
  readonly state = proxy<GridLayout>(createLayout(1, []));
  private readonly disposables = new DisposableGroup();
  private customLayout: GridLayout | undefined;

  constructor(private readonly dependencies: Dependencies) {
    [this.customLayout] = dependencies.storage.gridLayouts.list();
    this.disposables.addEffect([dependencies.cameras.state], () => this.updateState());
  }

  /** Cameras that lose their tile stay monitored. New tiles take the cameras that have none, monitored ones first. */
  setSize(size: GridSize): void {
    const { slots } = this.state;
    const monitoredCameraIds = this.dependencies.monitoring.listCameraIds();
    const cameraIds = new Set([...monitoredCameraIds, ...this.listPairedCameraIds()]);
    const unassignedCameraIds = [...cameraIds].filter((id) => !slots.includes(id));
    this.saveLayout(createLayout(size, [...slots, ...unassignedCameraIds]));
  }

  /** A camera that is already in the grid swaps tiles. A camera that leaves the grid stops being monitored. */
  assignTile(tileIndex: number, cameraId: string | null): void {
    const slots = [...this.state.slots];
    const replacedCameraId = slots[tileIndex] ?? null;
    if (cameraId !== null && slots.includes(cameraId)) slots[slots.indexOf(cameraId)] = replacedCameraId;
    else if (replacedCameraId !== null) this.dependencies.monitoring.stopMonitoring(replacedCameraId);
    slots[tileIndex] = cameraId;
    this.saveLayout(createLayout(this.state.size, slots));
  }

  dispose(): void {
    this.disposables.dispose();
  }

  private listPairedCameraIds(): string[] {
    return this.dependencies.cameras.state.devices.map(({ id }) => id);
  }

  private saveLayout(layout: GridLayout): void {
    this.customLayout = layout;
    this.dependencies.storage.gridLayouts.save({ id: SINGLETON_ID, ...layout });
    this.updateState();
  }

  private updateState(): void {
    const cameraIds = this.listPairedCameraIds();
    const defaultSize = GRID_SIZES.find((size) => size >= cameraIds.length) ?? LARGEST_GRID_SIZE;
    const layout = this.customLayout ?? createLayout(defaultSize, cameraIds);
    this.state.size = layout.size;
    this.state.slots = layout.slots.map((id) => (id !== null && cameraIds.includes(id) ? id : null));
  }
}

function createLayout(size: GridSize, cameraIds: readonly (string | null)[]): GridLayout {
  return { size, slots: Array.from({ length: size }, (_, index) => cameraIds[index] ?? null) };
}
