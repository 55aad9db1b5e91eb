# Development tools, installed together with environment.yml.
channels:
  - conda-forge
dependencies:
  - valkey-server=9.1
  - mailpit=1.30
  - ruff=0.16
  - mypy=1.20
  - pytest=9.1
  - pytest-xdist=3.8
  - hypothesis=6.170
  - time-machine=3.2
  - openapi-core=0.22
  - pypdf=6.14
  - requests=2.34
  - psutil=7.2
  - psutil=7.2
  # For their sample faces.
  - scikit-image=0.26
  - matplotlib-base=3.11
