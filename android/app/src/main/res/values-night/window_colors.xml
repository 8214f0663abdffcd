<resources>
    <color name="window_background">#0B0D12</color>
</resources>
