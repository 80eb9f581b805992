import { useEffect, useState, type ReactElement } from "react";
import { DEVICES, isDeviceName, type DeviceName, type OrientationMessage } from "../devices";
import { DeviceFrame, type ColorScheme } from "./device-frame";
import "./frame.css";

const DEVICE_STORAGE_KEY = "frame:device";
const DEVICE_OPTIONS = Object.entries(DEVICES).map(([name, { label }]) => ({
  value: name as DeviceName,
  label,
}));
const COLOR_SCHEME_OPTIONS: Option<ColorScheme>[] = [
  { value: "dark", label: "Dark" },
  { value: "light", label: "Light" },
];

interface Option<Value> {
  value: Value;
  label: string;
}

function SegmentedControl<Value extends string>(props: {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}): ReactElement {
  return (
    <div className="frame-segments" role="group" aria-label={props.label}>
      {props.options.map(({ value, label }) => (
        <button key={value} aria-pressed={value === props.value} onClick={() => props.onChange(value)}>
          {label}
        </button>
      ))}
    </div>
  );
}

function readDeviceName(): DeviceName {
  const storedName = sessionStorage.getItem(DEVICE_STORAGE_KEY) ?? "";
  return isDeviceName(storedName) ? storedName : "phone";
}

export function FramePage(): ReactElement {
  const [deviceName, setDeviceName] = useState(readDeviceName);
  const [colorScheme, setColorScheme] = useState<ColorScheme>("dark");
  const [isRotated, setIsRotated] = useState(false);

  useEffect(() => {
    function handleMessage({ data }: MessageEvent<OrientationMessage | undefined>): void {
      if (data?.type === "orientation") setIsRotated(data.isRotated);
    }
    window.addEventListener("message", handleMessage);
    return () => window.removeEventListener("message", handleMessage);
  }, []);

  function selectDevice(name: DeviceName): void {
    sessionStorage.setItem(DEVICE_STORAGE_KEY, name);
    setDeviceName(name);
    setIsRotated(false);
  }

  return (
    <div className="frame-page">
      <header className="frame-toolbar">
        <SegmentedControl
          label="Device"
          options={DEVICE_OPTIONS}
          value={deviceName}
          onChange={selectDevice}
        />
        <SegmentedControl
          label="Appearance"
          options={COLOR_SCHEME_OPTIONS}
          value={colorScheme}
          onChange={setColorScheme}
        />
        <div className="frame-segments">
          <button disabled={deviceName !== "tablet"} onClick={() => setIsRotated(!isRotated)}>
            Rotate
          </button>
        </div>
      </header>
      <DeviceFrame key={deviceName} deviceName={deviceName} colorScheme={colorScheme} isRotated={isRotated} />
    </div>
  );
}
