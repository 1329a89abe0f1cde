"""Valhalla's configuration for one region."""

import json
from copy import deepcopy
from pathlib import Path
from uuid import uuid4

GRAPH_DIRECTORY_NAME = "graph"
GRAPH_ARCHIVE_NAME = "graph.tar"
ELEVATION_DIRECTORY_NAME = "elevation"


def build_config_json(directory: Path) -> str:
    """The defaults name /data/valhalla, sockets in /tmp and a TCP port. All move to `directory`."""
    import valhalla

    # get_config returns nested dictionaries that all its callers share.
    config = deepcopy(valhalla.get_config(tile_extract="", tile_dir=""))
    del config["statsd"]
    config["logging"] = {"type": ""}
    config["additional_data"] = {"elevation": str(directory / ELEVATION_DIRECTORY_NAME)}
    config["mjolnir"] |= {
        "tile_dir": str(directory / GRAPH_DIRECTORY_NAME),
        "tile_extract": str(directory / GRAPH_ARCHIVE_NAME),
        # Pedestrian routing uses neither the road hierarchy nor its shortcuts.
        "hierarchy": False,
        "shortcuts": False,
        # Each build thread holds a tile and an elevation grid in memory.
        "concurrency": 1,
        # The default reserves memory for the node ids of the whole planet.
        "id_table_size": 1_000_000,
        "max_cache_size": 100_000_000,
        # The default cache gives each Actor an 8 MB index of the planet's tiles.
        "use_simple_mem_cache": True,
    }
    for key in ("traffic_extract", "admin", "landmarks", "timezone"):
        del config["mjolnir"][key]
    for key in ("transit_dir", "transit_feeds_dir"):
        config["mjolnir"][key] = str(directory / key)
    # Only Valhalla's HTTP service opens these sockets, and it is never started.
    for key in ("loki", "thor", "odin", "meili"):
        config[key]["service"]["proxy"] = f"ipc://{directory / key}"
    for key in ("listen", "loopback", "interrupt"):
        config["httpd"]["service"][key] = f"ipc://{directory / key}"
    # Each Actor keeps the memory of its largest search, up to this many labels.
    config["thor"] |= {
        "max_reserved_labels_count_astar": 20_000,
        "max_reserved_labels_count_bidir_astar": 20_000,
    }
    config["loki"]["use_connectivity"] = False
    return json.dumps(config)


def prepare_config_file(directory: Path) -> Path:
    """The file holds absolute paths, so it is written again after the region has been moved."""
    path = directory / "valhalla.json"
    content = build_config_json(directory.resolve())
    if not path.exists() or path.read_text() != content:
        temporary_path = path.with_name(uuid4().hex)
        temporary_path.write_text(content)
        temporary_path.replace(path)
    return path
