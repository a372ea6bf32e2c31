<?xml version="1.0" encoding="utf-8"?>
<!-- The same values as in src/styles/tokens.ts. -->
<resources>
    <color name="ink">#252233</color>
    <color name="page">#FDFDFE</color>
    <color name="violet">#6A5AE0</color>
</resources>
