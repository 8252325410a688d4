import os

# ONNX Runtime reads this variable when it loads. Without it, the library stores a device id and
# sends trace events to Microsoft. Only modules of this package import it, so this runs first.
os.environ["ORT_DISABLE_TELEMETRY"] = "1"
