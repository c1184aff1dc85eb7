<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="page">#FAF7F9</color>
    <color name="brand">#A64368</color>
</resources>
