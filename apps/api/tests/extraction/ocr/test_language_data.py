import pytest

from inkhop_api.extraction.ocr.language_data import find_model_directory


def test_missing_language_data_stops_start_up_with_the_fix(
    build_app, monkeypatch, tmp_path, capsys
):
    monkeypatch.setenv("TESSDATA_PREFIX", str(tmp_path))

    with pytest.raises(SystemExit):
        build_app()

    assert "Latin.traineddata is missing. Run `apt-get install" in capsys.readouterr().err


def test_a_script_model_is_found_in_the_homebrew_layout(monkeypatch, tmp_path):
    (tmp_path / "script").mkdir()
    (tmp_path / "script" / "Latin.traineddata").touch()
    monkeypatch.setenv("TESSDATA_PREFIX", str(tmp_path))

    assert find_model_directory("Latin") == tmp_path / "script"
