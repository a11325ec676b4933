<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="100" android:viewportHeight="100">
    <group android:pivotX="50" android:pivotY="50" android:scaleX="1" android:scaleY="1">
        <path android:pathData="M37.7 83.8A36 36 0 1 0 16.2 62.3" android:strokeColor="#FFFFFF" android:strokeWidth="7" android:strokeLineCap="round" />
        <group android:pivotX="50" android:pivotY="50" android:rotation="45">
            <path android:pathData="M44 29.6V42l6 4.5 6-4.5V29.6A17.5 17.5 0 0 1 56.5 62.3V90a6.5 6.5 0 0 1-13 0V62.3A17.5 17.5 0 0 1 44 29.6Z" android:fillColor="#FFFFFF" />
        </group>
    </group>
</vector>
