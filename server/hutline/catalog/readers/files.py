from pathlib import Path

from hutline.catalog.errors import RouteFileError

MAX_FILE_SIZE_MB = 50


def read_file_bytes(path: Path) -> bytes:
    try:
        if path.stat().st_size > MAX_FILE_SIZE_MB * 1_000_000:
            raise RouteFileError(path.name, f"the file is larger than {MAX_FILE_SIZE_MB} MB")
        return path.read_bytes()
    except OSError as error:
        raise RouteFileError(path.name, f"cannot read the file: {error.strerror}") from error


def read_file_text(path: Path) -> str:
    try:
        return read_file_bytes(path).decode("utf-8-sig")
    except UnicodeDecodeError as error:
        line_number = error.object.count(b"\n", 0, error.start) + 1
        cause = f"line {line_number} is not UTF-8; save the file with the UTF-8 encoding"
        raise RouteFileError(path.name, cause) from error
