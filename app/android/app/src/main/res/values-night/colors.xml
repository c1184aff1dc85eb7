<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="page">#141114</color>
    <color name="brand">#E5A3BE</color>
</resources>
