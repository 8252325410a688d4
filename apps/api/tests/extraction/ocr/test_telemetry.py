import subprocess
import sys

# Exits just before the library loads, so that a failure of the test sends nothing.
PRINT_SETTING_AT_IMPORT = """
import os, sys

def print_setting(event, arguments):
    if event == "import" and arguments[0] == "onnxruntime":
        print(os.environ.get("ORT_DISABLE_TELEMETRY"))
        sys.exit()

sys.addaudithook(print_setting)
import inkhop_api.extraction.builtin_engine
"""


def test_telemetry_is_turned_off_before_onnx_runtime_loads():
    command = [sys.executable, "-c", PRINT_SETTING_AT_IMPORT]

    assert subprocess.check_output(command, env={}, text=True) == "1\n"
