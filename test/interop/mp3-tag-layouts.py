"""Gives an untagged MP3 file one of the less common tag layouts, or reads its tags with mutagen.

Usage: mp3-tag-layouts.py write <path> <layout> | read <path>
"""

import json
import pathlib
import sys

from mutagen import apev2, id3

ID3V1_TRAILER = (
    b"TAG" + b"Old title".ljust(30, b"\0") + b"Caf\xe9".ljust(30) + b"Old album".ljust(30, b"\0")
    + b"1999" + b"A comment".ljust(28, b"\0") + b"\0\x03\x11"
)
ID3V22_FRAMES = {
    b"TT2": b"\0Old title",
    b"TP1": b"\x01" + "Café".encode("utf-16"),
    b"TAL": b"\0Old album",
    b"TCO": b"\0(17)",
    b"TCM": b"\0A composer",
    b"COM": b"\0engiTunSMPB\0 00000000 00000210",
    b"PIC": b"\0PNG\x03\0" + b"\xff\xe0image" * 30,
}
TEXT_FRAMES = {b"TIT2": b"\0Old title", b"TALB": b"\0Old album", b"TCOM": b"\0" + b"Long " * 40}


def prepend_id3v2(path, version, frames, padding=b"", is_unsynchronised=False):
    def encode_synchsafe(size):
        return bytes((size >> shift) & 0x7F for shift in (21, 14, 7, 0))

    def encode_size_and_flags(size):
        if version == 2:
            return size.to_bytes(3, "big")
        return (encode_synchsafe(size) if version == 4 else size.to_bytes(4, "big")) + b"\0\0"

    body = b"".join(name + encode_size_and_flags(len(data)) + data for name, data in frames.items())
    body = (body.replace(b"\xff", b"\xff\0") if is_unsynchronised else body) + padding
    header = b"ID3" + bytes([version, 0, 0x80 * is_unsynchronised]) + encode_synchsafe(len(body))
    path.write_bytes(header + body + path.read_bytes())


def append_id3v1(path):
    path.write_bytes(path.read_bytes() + ID3V1_TRAILER)


def append_ape(path):
    tag = apev2.APEv2()
    tag.update({"Title": "Old title", "Album": "Old album", "MP3GAIN_UNDO": "+001,+001,N"})
    tag.save(path)


LAYOUT_WRITERS = {
    "no tag": lambda path: None,
    "ID3v1": append_id3v1,
    "APEv2": append_ape,
    "ID3v2.2": lambda path: prepend_id3v2(path, 2, ID3V22_FRAMES),
    "unsynchronised ID3v2.2": lambda path: prepend_id3v2(path, 2, ID3V22_FRAMES, b"", True),
    "ID3v2.3 padded with text": lambda path: prepend_id3v2(path, 3, TEXT_FRAMES, b"MP3ext " * 9),
    "an empty ID3v2.4 frame": lambda path: prepend_id3v2(path, 4, {b"TENC": b"", **TEXT_FRAMES}),
}


def read_tags(path):
    """Maps each ID3 frame, ID3v1 fields included, and each "APE:" item to its text."""
    frames = id3.ID3FileType(path).tags or {}
    items = apev2.APEv2File(path).tags or {}
    texts = {
        # mutagen describes an ID3v1 comment differently from its copy in an ID3v2 tag.
        frame.FrameID: frame.data.hex() if frame.FrameID == "APIC" else str(frame)
        for frame in frames.values()
    }
    return {**texts, **{f"APE:{name}": str(value) for name, value in items.items()}}


if sys.argv[1] == "write":
    for tag_name in sys.argv[3].split(" and "):
        LAYOUT_WRITERS[tag_name](pathlib.Path(sys.argv[2]))
else:
    print(json.dumps(read_tags(sys.argv[2])))
